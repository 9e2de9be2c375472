import * as z from 'zod/mini';
import type { FieldRules } from '../forms/field-rules';
import type { HabitValues } from './habit';
import { everyDay, weekdaysRule } from './weekdays';

const longestName = 40;

const newHabit: HabitValues = {
  name: '',
  reminderTime: '09:00',
  days: everyDay,
};

export function habitSchema(
  rules: FieldRules,
  whenNoDay: string,
): z.ZodMiniType<HabitValues, HabitValues> {
  return z.object({
    name: rules.text(longestName),
    reminderTime: z.string(),
    days: weekdaysRule(whenNoDay),
  });
}

export function toTypedHabit({
  name,
  reminderTime,
  days,
}: HabitValues = newHabit): HabitValues {
  return { name, reminderTime, days };
}
