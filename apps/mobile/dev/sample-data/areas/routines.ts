import type { Database } from '@/db/database';
import { addHabit, setHabitArchived, setHabitChecked } from '@/db/habits';
import { addSupplement, markDose } from '@/db/supplements';
import type { SupplementValues } from '@/lib/routines/supplement';
import { everyDay } from '@/lib/routines/weekdays';
import {
  daysFrom,
  momentOf,
  shiftDay,
  weekdayOf,
  type ClockTime,
  type Day,
} from '@/lib/time/days';

const supplements: Omit<SupplementValues, 'photoUri'>[] = [
  {
    name: 'Vitamin D',
    dose: '1 softgel',
    days: everyDay,
    time: '08:00',
    nutrients: [
      { name: 'Vitamin D3', amount: 25, unit: 'mcg', kind: 'vitamin' },
      { name: 'Olive oil', amount: null, unit: null, kind: 'ingredient' },
    ],
  },
  {
    name: 'Zinc',
    dose: '1 tablet',
    days: [1, 3, 6],
    time: '12:30',
    nutrients: [{ name: 'Zinc', amount: 10, unit: 'mg', kind: 'mineral' }],
  },
  {
    name: 'Magnesium',
    dose: '2 capsules',
    days: everyDay,
    time: '21:00',
    nutrients: [
      { name: 'Magnesium', amount: 200, unit: 'mg', kind: 'mineral' },
    ],
  },
];

const habits = [
  { name: 'Morning walk', reminderTime: '07:30', days: everyDay },
  {
    name: 'Pack tomorrow’s lunch',
    reminderTime: '20:00',
    days: [0, 1, 2, 3, 4],
  },
  { name: 'Stretch', reminderTime: '21:00', days: [1, 3, 5] },
];

/** The scheduled days of the last 90, with one missed now and then. Today, only the morning is over. */
function keptDays(
  today: Day,
  days: number[],
  time: ClockTime,
  missEvery: number,
): Day[] {
  return daysFrom(shiftDay(today, -89), time < '12:00' ? 90 : 89).filter(
    (day, index) => days.includes(weekdayOf(day)) && index % missEvery !== 0,
  );
}

export function fillRoutines(db: Database, today: Day): void {
  const started = momentOf(shiftDay(today, -89));

  for (const supplement of supplements) {
    const id = addSupplement(db, { ...supplement, photoUri: null });
    for (const day of keptDays(
      today,
      supplement.days,
      supplement.time,
      14 + id,
    ))
      markDose(db, id, day, momentOf(day, supplement.time));
  }

  for (const habit of habits) {
    const id = addHabit(db, habit, started);
    for (const day of keptDays(
      today,
      habit.days,
      habit.reminderTime,
      23 - 4 * id,
    ))
      setHabitChecked(db, id, day, true);
  }

  const givenUp = {
    name: 'Cold shower',
    reminderTime: '07:00',
    days: everyDay,
  };
  setHabitArchived(db, addHabit(db, givenUp, started), true);
}
