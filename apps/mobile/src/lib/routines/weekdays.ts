import * as z from 'zod/mini';

export const everyDay = [0, 1, 2, 3, 4, 5, 6];

export function toggleWeekday(days: number[], weekday: number): number[] {
  return days.includes(weekday)
    ? days.filter((day) => day !== weekday)
    : [...days, weekday].sort();
}

export function isEveryDay(days: number[]): boolean {
  return everyDay.every((day) => days.includes(day));
}

export function weekdaysRule(
  whenNone: string,
): z.ZodMiniType<number[], number[]> {
  return z.array(z.number()).check(z.minLength(1, whenNone));
}
