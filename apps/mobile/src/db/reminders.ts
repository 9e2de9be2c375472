import type { Reminder } from '@/lib/reminders/plan-reminders';
import type { Database } from './database';
import { listHabits } from './habits';
import { readSettings } from './settings';
import { listSupplements } from './supplements';

/** What the user wants to be reminded of: nothing while reminders are switched off. */
export function listReminders(db: Database): Reminder[] {
  if (!readSettings(db)?.remindersOn) return [];

  const supplements = listSupplements(db).map(
    ({ id, name, time, days }): Reminder => ({
      kind: 'supplement',
      id,
      name,
      time,
      days,
    }),
  );
  const habits = listHabits(db)
    .filter(({ archived }) => !archived)
    .map(({ id, name, reminderTime, days }): Reminder => ({
      kind: 'habit',
      id,
      name,
      time: reminderTime,
      days,
    }));

  return [...supplements, ...habits];
}
