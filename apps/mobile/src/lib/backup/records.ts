import { aisles, languages, meals, phases, units } from '@lovage/content';
import { nutrientSchema } from '@lovage/shared';
import * as z from 'zod/mini';
import type { Range } from '../forms/field-rules';
import { journalKinds } from '../journal/journal-entry';
import { hasOrderedRange, labValueRange } from '../labs/lab-result';
import { qualityRange, severityRange, sleepRange } from '../logs/entry-form';
import { glucoseScales } from '../logs/glucose';
import { waterRange } from '../logs/water';
import { boostRange, servingsRange } from '../recipes/portion';
import { glucoseUnits, unitSystems } from '../settings/settings';
import { waterGoalRange } from '../settings/water-goal';
import { voiceLanguages } from '../voice/voice-languages';

// These rules must accept whatever any release could store, so they only ever widen.

function number({ min, max }: Range): z.ZodMiniNumber<number> {
  return z.number().check(z.minimum(min), z.maximum(max));
}

function integer({ min, max }: Range): z.ZodMiniNumber<number> {
  return z.int().check(z.minimum(min), z.maximum(max));
}

const id = integer({ min: 1, max: 2 ** 31 });
const text = z.string();
const name = z.string().check(z.minLength(1));
const day = z.iso.date();
const moment = z.iso.datetime();
const clockTime = z.iso.time({ precision: z.TimePrecision.Minute });
const timestamp = integer({ min: 0, max: Date.UTC(2200) });
const labValue = number(labValueRange);

// A streak is counted day by day, so a habit's dates must not lie ages apart.
const inOurTime = z.regex(/^(19|20|21)/);

const weekdays = z.array(integer({ min: 0, max: 6 })).check(
  z.minLength(1),
  z.refine((days) => new Set(days).size === days.length),
);

const portion = {
  recipeId: name,
  servings: number(servingsRange).check(z.multipleOf(servingsRange.step)),
  proteinBoost_g: number(boostRange).check(z.multipleOf(boostRange.step)),
};

const grocery = {
  id,
  name,
  canonicalKey: z.nullable(name),
  qty: number({ min: 0, max: 1e12 }),
  unit: z.enum(units),
};

const logEntry = {
  id,
  at: moment,
  date: day,
  time: clockTime,
  value: z.null(),
  unit: z.nullable(text),
  text: z.nullable(text),
  quality: z.null(),
};

/** Strict, so that a table or column it doesn't know is refused rather than dropped. */
export const recordsSchema = z.strictObject({
  settings: z.tuple([
    z.strictObject({
      id: z.literal(1),
      lang: z.enum(languages),
      phase: z.literal(phases),
      units: z.enum(unitSystems),
      waterGoal_ml: integer(waterGoalRange),
      glucoseUnit: z.enum(glucoseUnits),
      remindersOn: z.boolean(),
      voiceLang: z.nullable(z.enum(voiceLanguages)),
      disclaimerAcceptedAt: moment,
    }),
  ]),

  favorites: z.array(z.strictObject({ recipeId: name, createdAt: moment })),
  cookTimers: z.array(
    z.strictObject({
      ...portion,
      step: integer({ min: 0, max: 99 }),
      mealTime: z.nullable(z.strictObject({ date: day, meal: z.enum(meals) })),
      endsAt: timestamp,
      pausedAt: z.nullable(timestamp),
    }),
  ),
  planSlots: z.array(
    z.strictObject({
      id,
      date: day,
      meal: z.enum(meals),
      ...portion,
      takenFromPantry: z.boolean(),
    }),
  ),
  pantryItems: z.array(
    z.strictObject({
      ...grocery,
      barcode: z.nullable(text),
      updatedAt: moment,
    }),
  ),
  shoppingItems: z.array(
    z.strictObject({
      ...grocery,
      aisle: z.enum(aisles),
      checked: z.boolean(),
      source: z.enum(['plan', 'manual']),
      missingByRecipe: z.record(name, grocery.qty),
    }),
  ),

  logEntries: z.array(
    z.discriminatedUnion('type', [
      z.strictObject({
        ...logEntry,
        type: z.literal('symptom'),
        value: number(severityRange),
        text: name,
      }),
      z.strictObject({
        ...logEntry,
        type: z.literal('glucose'),
        value: number(glucoseScales['mg/dL'].range),
      }),
      z.strictObject({
        ...logEntry,
        type: z.literal('sleep'),
        value: number(sleepRange),
        quality: integer(qualityRange),
      }),
      z.strictObject({
        ...logEntry,
        type: z.literal('water'),
        value: number(waterRange),
      }),
      z.strictObject({ ...logEntry, type: z.literal('win'), text: name }),
    ]),
  ),

  supplements: z.array(
    z.strictObject({
      id,
      name,
      dose: text,
      days: weekdays,
      time: clockTime,
      nutrients: z.array(nutrientSchema),
      photoUri: z.nullable(text),
    }),
  ),
  supplementDoses: z.array(
    z.strictObject({ id, supplementId: id, date: day, takenAt: moment }),
  ),
  habits: z.array(
    z.strictObject({
      id,
      name,
      reminderTime: clockTime,
      days: weekdays,
      createdAt: moment.check(inOurTime),
      archived: z.boolean(),
    }),
  ),
  pastHabitSchedules: z.array(
    z.strictObject({
      habitId: id,
      days: weekdays,
      lastDate: day.check(inOurTime),
    }),
  ),
  habitChecks: z.array(
    z.strictObject({ habitId: id, date: day.check(inOurTime) }),
  ),

  labResults: z.array(
    z
      .strictObject({
        id,
        test: name,
        value: labValue,
        unit: text,
        refLow: z.nullable(labValue),
        refHigh: z.nullable(labValue),
        date: day,
      })
      .check(z.refine(hasOrderedRange)),
  ),
  journalEntries: z.array(
    z.strictObject({
      id,
      kind: z.enum(journalKinds),
      date: day,
      gratitude: z.nullable(text),
      reflection: z.nullable(text),
      body: text,
    }),
  ),
  workoutLogs: z.array(
    z.strictObject({
      id,
      sessionId: name,
      completedAt: moment,
      date: day,
      durationSec: integer({ min: 0, max: 86_400 }),
    }),
  ),
});

/** Every row of every table. */
export type Records = z.infer<typeof recordsSchema>;
