import type { Language } from '@lovage/content';
import { cached } from '../cached';
import { shiftDay, type ClockTime, type Day } from '../time/days';

const dateStyles = {
  /** Thursday, January 7 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 7, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof dateStyles;

export interface Formats {
  number(value: number, maxDecimals?: number): string;
  /** A share from 0 to 1. */
  percent(share: number): string;
  day(day: Day, style: DateStyle): string;
  weekday(weekday: number, style: 'weekday' | 'shortWeekday'): string;
  time(time: ClockTime): string;
  compare(a: string, b: string): number;
}

const anySunday = '2027-01-03';

/** Intl objects are slow to make, so each is made once, when first needed. */
export const formatsFor = cached((language: Language): Formats => {
  const numbers = cached(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(language, { maximumFractionDigits }),
  );
  const dates = cached(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(language, {
        ...dateStyles[style],
        timeZone: 'UTC',
      }),
  );
  const times = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const percents = new Intl.NumberFormat(language, { style: 'percent' });
  const collator = new Intl.Collator(language);

  return {
    number: (value, maxDecimals = 3) => numbers(maxDecimals).format(value),
    percent: (share) => percents.format(share),
    day: (day, style) => dates(style).format(asUtc(day)),
    weekday: (weekday, style) =>
      dates(style).format(asUtc(shiftDay(anySunday, weekday))),
    time: (time) => times.format(asUtc(anySunday, time)),
    compare: (a, b) => collator.compare(a, b),
  };
});

/** A kept formatter stays in the zone it was made in, so local zones would go wrong after a flight. */
function asUtc(day: Day, time: ClockTime = '00:00'): Date {
  return new Date(`${day}T${time}:00Z`);
}
