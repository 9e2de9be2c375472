import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A local calendar date, `2027-01-07`. Days compare and sort as text. */
export type Day = string;

/** A local time of day, `08:30`. */
export type ClockTime = string;

/** Weekdays are numbered from 0 for Sunday, and shown from Monday. */
export const weekdaysFromMonday = [1, 2, 3, 4, 5, 6, 0];

export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function clockTimeOf(moment: Date): ClockTime {
  return lightFormat(moment, 'HH:mm');
}

/** Noon by default, which exists on every day whatever the clocks do. */
export function momentOf(day: Day, time: ClockTime = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(momentOf(day), days));
}

export function weekdayOf(day: Day): number {
  return momentOf(day).getDay();
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(momentOf(day)));
}

export function daysFrom(first: Day, count: number): Day[] {
  const start = momentOf(first);
  return Array.from({ length: count }, (_, offset) =>
    dayOf(addDays(start, offset)),
  );
}
