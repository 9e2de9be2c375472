import { addHabit, setHabitChecked } from '@/db/habits';
import { saveEntry } from '@/db/log-entries';
import { blankEntry } from '@/lib/logs/entry';
import { everyDay } from '@/lib/routines/weekdays';

/** Stores an entry at a local moment such as '2027-01-07T08:30'. */
export function storeEntry(db, type, moment, values) {
  return saveEntry(db, { ...blankEntry(type, new Date(moment)), ...values });
}

export function aSupplement(values = {}) {
  return {
    name: 'Vitamin D',
    dose: '',
    days: everyDay,
    time: '08:00',
    nutrients: [],
    photoUri: null,
    ...values,
  };
}

export function storeHabit(db, values = {}, checkedDays = []) {
  const habit = {
    name: 'Walk',
    reminderTime: '18:00',
    days: everyDay,
    ...values,
  };
  const id = addHabit(db, habit, new Date('2026-12-01T12:00'));
  for (const day of checkedDays) setHabitChecked(db, id, day, true);
  return id;
}
