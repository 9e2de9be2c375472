import type { Records } from '@/lib/backup/records';

/** Holds what JSON and SQL must escape. */
const awkwardText = `Zoë's "best" 👩‍👩‍👧 \\n\n\t'); -- 鮭 ไก่`;

const date = '2027-01-07';
const at = '2027-01-07T08:30:00.000Z';
const portion = {
  recipeId: 'chicken-spinach-frittata',
  servings: 1.5,
  proteinBoost_g: 10,
};
const logged = {
  at,
  date,
  time: '08:30',
  value: null,
  unit: null,
  text: null,
  quality: null,
};

/** Rows for every table, with a value in every column. */
export function everyRecord(): Records {
  return {
    settings: [
      {
        id: 1,
        lang: 'en',
        phase: 3,
        units: 'imperial',
        waterGoal_ml: 2500,
        glucoseUnit: 'mmol/L',
        remindersOn: true,
        voiceLang: 'cs',
        disclaimerAcceptedAt: at,
      },
    ],
    favorites: [{ recipeId: portion.recipeId, createdAt: at }],
    cookTimers: [
      {
        ...portion,
        step: 1,
        mealTime: { date, meal: 'lunch' },
        endsAt: 1799311200000,
        pausedAt: 1799310900000,
      },
    ],
    planSlots: [
      { id: 4, date, meal: 'lunch', ...portion, takenFromPantry: true },
    ],
    pantryItems: [
      {
        id: 2,
        name: 'Eggs',
        canonicalKey: 'egg',
        qty: 0.1 + 0.2,
        unit: 'piece',
        barcode: '0012345678905',
        updatedAt: at,
      },
    ],
    shoppingItems: [
      {
        id: 1,
        name: awkwardText,
        canonicalKey: null,
        qty: 1 / 3,
        unit: 'g',
        aisle: 'other',
        checked: true,
        source: 'manual',
        missingByRecipe: { menemen: 0.25 },
      },
      {
        id: 2,
        name: 'Eggs',
        canonicalKey: 'egg',
        qty: 3,
        unit: 'piece',
        aisle: 'chilled',
        checked: false,
        source: 'plan',
        missingByRecipe: {},
      },
    ],
    logEntries: [
      { ...logged, id: 1, type: 'symptom', value: 0, text: awkwardText },
      { ...logged, id: 2, type: 'glucose', value: 99, unit: 'mg/dL' },
      { ...logged, id: 3, type: 'sleep', value: 7.5, unit: 'h', quality: 4 },
      { ...logged, id: 5, type: 'water', value: 250, unit: 'ml' },
      { ...logged, id: 8, type: 'win', text: '[1, 2]' },
    ],
    supplements: [
      {
        id: 7,
        name: awkwardText,
        dose: '007',
        days: [1, 4],
        time: '08:00',
        nutrients: [
          { name: awkwardText, amount: 2.5, unit: 'µg', kind: 'vitamin' },
        ],
        photoUri: null,
      },
    ],
    supplementDoses: [{ id: 1, supplementId: 7, date, takenAt: at }],
    habits: [
      {
        id: 3,
        name: awkwardText,
        reminderTime: '21:30',
        days: [0, 4],
        createdAt: '2026-12-01T12:00:00.000Z',
        archived: false,
      },
    ],
    pastHabitSchedules: [
      { habitId: 3, days: [1, 3, 5], lastDate: '2026-12-31' },
    ],
    habitChecks: [{ habitId: 3, date }],
    labResults: [
      {
        id: 1,
        test: awkwardText,
        value: -1.25,
        unit: 'mmol/L',
        refLow: -2,
        refHigh: 0,
        date,
      },
    ],
    journalEntries: [
      {
        id: 1,
        kind: 'daily',
        date,
        gratitude: awkwardText,
        reflection: 'null',
        body: '',
      },
    ],
    workoutLogs: [
      {
        id: 1,
        sessionId: 'week-1-day-1',
        completedAt: at,
        date,
        durationSec: 600,
      },
    ],
  };
}
