import { expect, it } from 'vitest';
import { inEachTimeZone } from '../../../test/support/time-zones';
import { firstChartedDay, summarize, toSeries } from './series';

inEachTimeZone(() => {
  it('leaves a gap for a day without an entry, and keeps a logged zero', () => {
    const values = [
      { date: '2027-03-10', value: 4 },
      { date: '2027-03-16', value: 0 },
    ];

    expect(toSeries(values, '2027-03-16', 7)).toEqual([
      4,
      null,
      null,
      null,
      null,
      null,
      0,
    ]);
  });

  it('counts today as the last of 90 days', () => {
    expect(firstChartedDay('2027-03-31')).toBe('2027-01-01');
  });
});

it('leaves gaps out of the summary', () => {
  expect(summarize([90, null, 110, null])).toEqual({
    loggedDays: 2,
    average: 100,
    lowest: 90,
    highest: 110,
  });
});

it('has no summary of a period without entries', () => {
  expect(summarize([null, null])).toBeNull();
});
