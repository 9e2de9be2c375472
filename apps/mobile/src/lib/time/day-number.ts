import type { Day } from './days';

const msPerDay = 24 * 60 * 60 * 1000;
const thursday = 4;

/** Days since 1970, for loops over many days. A bare date parses as UTC, where no clock ever changes. */
export function dayNumberOf(day: Day): number {
  return Date.parse(day) / msPerDay;
}

export function weekdayOfDayNumber(dayNumber: number): number {
  return (thursday + dayNumber) % 7;
}
