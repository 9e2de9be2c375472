import { beforeEach, expect, it } from 'vitest';
import { everyDay } from '@/lib/routines/weekdays';
import { daysFrom } from '@/lib/time/days';
import { createTestDatabase } from '../../test/support/test-database';
import {
  addHabit,
  dueHabitsWithStreaks,
  habitHistory,
  habitProgress,
  habitsDueOn,
  setHabitArchived,
  setHabitChecked,
  updateHabit,
} from './habits';
import { chartedTicks } from './ticks';

const [monday, tuesday, wednesday] = daysFrom('2027-01-04', 3);
const walk = { name: 'Walk', reminderTime: '09:00', days: [1, 3, 5] };
let db;
let id;

function changeDays(days, today) {
  updateHabit(db, id, { ...walk, days }, today);
}

beforeEach(async () => {
  db = await createTestDatabase();
  id = addHabit(db, walk, new Date('2026-12-30T08:00'));
  for (const day of ['2026-12-30', '2027-01-01', monday])
    setHabitChecked(db, id, day, true);
});

it('is due on its own days only', () => {
  expect(habitsDueOn(db, tuesday)).toEqual([]);
  expect(habitsDueOn(db, wednesday)).toMatchObject([
    { name: 'Walk', isDone: false },
  ]);
});

it('keeps both streaks when days are added', () => {
  changeDays(everyDay, tuesday);

  expect(habitProgress(db, id, tuesday)).toMatchObject({ current: 3, best: 3 });
});

it('applies new days from today', () => {
  changeDays(everyDay, tuesday);

  expect(habitsDueOn(db, tuesday)).toHaveLength(1);
  expect(habitsDueOn(db, '2027-01-03')).toEqual([]);
});

it('keeps the streak when the days change twice in a day', () => {
  changeDays(everyDay, tuesday);
  changeDays([0, 6], tuesday);

  expect(habitProgress(db, id, tuesday).current).toBe(3);
});

it('still counts today’s check when today’s weekday is dropped', () => {
  changeDays([3, 5], monday);

  expect(habitProgress(db, id, monday)).toMatchObject({ current: 3, best: 3 });
});

it('keeps earlier checks counting when today is unticked between two changes', () => {
  changeDays(everyDay, monday);
  setHabitChecked(db, id, monday, false);
  changeDays([0], monday);

  expect(habitProgress(db, id, monday).current).toBe(2);
});

it.each([99, 100, 101, 500])(
  'shows a streak of %i days on Today in full',
  (length) => {
    const days = daysFrom('2027-02-01', length);
    changeDays(everyDay, days[0]);
    for (const day of days) setHabitChecked(db, id, day, true);

    expect(dueHabitsWithStreaks(db, days.at(-1))).toMatchObject([
      { streak: length },
    ]);
  },
);

it('shows only the ticked days of an archived habit in the history', () => {
  setHabitArchived(db, id, true);

  expect(habitHistory(db, wednesday, 7).map(({ date }) => date)).toEqual([
    monday,
    '2027-01-01',
  ]);
});

it('charts how many habits were done each day', () => {
  setHabitChecked(db, addHabit(db, walk, new Date()), monday, true);

  expect(chartedTicks(db, 'habitChecks', monday).at(-1)).toEqual({
    date: monday,
    value: 2,
  });
});
