import { expect, it } from 'vitest';
import { inEachTimeZone } from '../../../test/support/time-zones';
import { dayNumberOf, weekdayOfDayNumber } from './day-number';
import {
  clockTimeOf,
  dayOf,
  daysFrom,
  momentOf,
  mondayOf,
  shiftDay,
  weekdayOf,
} from './days';

const aroundClockChanges = [
  ['2027-03-13', '2027-03-14', '2027-03-15'],
  ['2027-03-27', '2027-03-28', '2027-03-29'],
  ['2027-04-03', '2027-04-04', '2027-04-05'],
  ['2027-09-25', '2027-09-26', '2027-09-27'],
  ['2027-10-30', '2027-10-31', '2027-11-01'],
  ['2027-11-06', '2027-11-07', '2027-11-08'],
];

inEachTimeZone(() => {
  it.each(['00:30', '23:30'])('puts %s on the local day', (time) => {
    const moment = new Date(`2027-01-07T${time}`);

    expect([dayOf(moment), clockTimeOf(moment)]).toEqual(['2027-01-07', time]);
  });

  it('reads a day and a time as local', () => {
    expect(momentOf('2027-01-07', '00:30')).toEqual(
      new Date(2027, 0, 7, 0, 30),
    );
  });

  it.each([
    ['2027-01-03', 0],
    ['2027-01-04', 1],
    ['2027-01-09', 6],
  ])('numbers %s as weekday %i', (day, weekday) => {
    expect(weekdayOf(day)).toBe(weekday);
    expect(weekdayOfDayNumber(dayNumberOf(day))).toBe(weekday);
  });

  it.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
  ])('puts %s in the week of %s', (day, monday) => {
    expect(mondayOf(day)).toBe(monday);
  });

  it.each([
    ['2027-01-01', -1, '2026-12-31'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('shifts %s by %i to %s', (day, days, shifted) => {
    expect(shiftDay(day, days)).toBe(shifted);
  });

  it.each(aroundClockChanges)(
    'counts the 23 or 25 hours after %s as one day',
    (before, day, after) => {
      expect(daysFrom(before, 3)).toEqual([before, day, after]);
      expect(shiftDay(after, -2)).toBe(before);
      expect(dayNumberOf(after) - dayNumberOf(before)).toBe(2);
    },
  );
});
