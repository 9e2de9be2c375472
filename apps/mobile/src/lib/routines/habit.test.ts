import { expect, it } from 'vitest';
import { inEachTimeZone } from '../../../test/support/time-zones';
import { daysFrom } from '../time/days';
import { streaksOf } from './habit';
import { everyDay } from './weekdays';

const daily = { days: everyDay, pastSchedules: [] };
const mondayWednesdayFriday = { days: [1, 3, 5], pastSchedules: [] };
const wednesdayToMonday = ['2026-12-30', '2027-01-01', '2027-01-04'];

inEachTimeZone(() => {
  it.each([
    ['Tuesday', '2027-01-05', 3],
    ['Wednesday', '2027-01-06', 3],
    ['Thursday', '2027-01-07', 0],
  ])(
    'counts checks on Wednesday, Friday and Monday on %s %s as %i',
    (_, today, current) => {
      expect(
        streaksOf(mondayWednesdayFriday, wednesdayToMonday, today),
      ).toMatchObject({ current, best: 3 });
    },
  );

  it('counts each day once across a year of clock changes', () => {
    expect(
      streaksOf(daily, daysFrom('2027-01-01', 365), '2027-12-31').current,
    ).toBe(365);
  });
});

it('has no streak before the first check', () => {
  expect(streaksOf(daily, [], '2027-01-07')).toMatchObject({
    current: 0,
    best: 0,
  });
});

it('starts again after a missed day, and remembers the best streak', () => {
  const checks = ['2027-01-03', '2027-01-04', '2027-01-05', '2027-01-07'];

  expect(streaksOf(daily, checks, '2027-01-07')).toMatchObject({
    current: 1,
    best: 3,
  });
});
