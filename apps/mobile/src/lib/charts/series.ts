import { dayNumberOf } from '../time/day-number';
import { shiftDay, type Day } from '../time/days';

/** The numbers of days that a chart can show. */
export const periods = [7, 30, 90] as const;
export type Period = (typeof periods)[number];

export interface DailyValue {
  date: Day;
  value: number;
}

/** One value a day, oldest first. A day without an entry is null. */
export type Series = (number | null)[];

export interface Summary {
  loggedDays: number;
  average: number;
  lowest: number;
  highest: number;
}

export function firstChartedDay(today: Day): Day {
  return shiftDay(today, 1 - Math.max(...periods));
}

export function toSeries(
  values: DailyValue[],
  today: Day,
  period: Period,
): Series {
  const byDay = new Map(
    values.map(({ date, value }) => [dayNumberOf(date), value]),
  );
  const first = dayNumberOf(today) + 1 - period;

  return Array.from(
    { length: period },
    (_, index) => byDay.get(first + index) ?? null,
  );
}

/** Covers the days that have an entry. Null if there are none. */
export function summarize(series: Series): Summary | null {
  const values = series.filter((value) => value !== null);
  if (values.length === 0) return null;

  return {
    loggedDays: values.length,
    average: values.reduce((sum, value) => sum + value) / values.length,
    lowest: Math.min(...values),
    highest: Math.max(...values),
  };
}
