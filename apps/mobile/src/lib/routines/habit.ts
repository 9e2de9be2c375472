import { dayNumberOf, weekdayOfDayNumber } from '../time/day-number';
import { shiftDay, type ClockTime, type Day } from '../time/days';
import type { Ticked } from './checklist';

interface PastSchedule {
  days: number[];
  lastDate: Day;
}

export interface HabitValues {
  name: string;
  reminderTime: ClockTime;
  days: number[];
}

export interface Habit extends HabitValues {
  id: number;
  archived: boolean;
  /** Oldest first. */
  pastSchedules: PastSchedule[];
}

type Schedule = Pick<Habit, 'days' | 'pastSchedules'>;

interface Streaks {
  current: number;
  best: number;
  /** Whether a day was missed since the first check. If so, older checks can't add to `current`. */
  hasBreak: boolean;
}

export interface HabitProgress extends Streaks {
  isArchived: boolean;
  isDueToday: boolean;
  isDoneToday: boolean;
}

export type HabitWithStreak = Ticked<Habit> & { streak: number };

function isScheduled(
  { days, pastSchedules }: Schedule,
  dayNumber: number,
): boolean {
  const past = pastSchedules.find(
    ({ lastDate }) => dayNumber <= dayNumberOf(lastDate),
  );
  return (past?.days ?? days).includes(weekdayOfDayNumber(dayNumber));
}

export function isHabitDue(habit: Habit, day: Day): boolean {
  return !habit.archived && isScheduled(habit, dayNumberOf(day));
}

export function streaksOf(
  schedule: Schedule,
  checkedDays: Day[],
  today: Day,
): Streaks {
  const checked = new Set(checkedDays.map(dayNumberOf));
  const last = dayNumberOf(today);
  const streaks = { current: 0, best: 0, hasBreak: false };

  for (let day = Math.min(...checked); day <= last; day++) {
    if (!isScheduled(schedule, day)) continue;

    if (checked.has(day)) {
      streaks.current += 1;
      streaks.best = Math.max(streaks.best, streaks.current);
    } else if (day < last) {
      streaks.current = 0;
      streaks.hasBreak = true;
    }
  }
  return streaks;
}

/** What to keep when a habit's days change today, so that no streak changes. Null if nothing. */
export function retiredSchedule(
  { days, pastSchedules }: Schedule,
  newDays: number[],
  today: Day,
  isCheckedToday: boolean,
): PastSchedule | null {
  const lastDate = isCheckedToday ? today : shiftDay(today, -1);
  const isUnchanged =
    days.length === newDays.length &&
    days.every((day) => newDays.includes(day));
  const neverApplied = pastSchedules.some((past) => past.lastDate >= lastDate);

  return isUnchanged || neverApplied ? null : { days, lastDate };
}
