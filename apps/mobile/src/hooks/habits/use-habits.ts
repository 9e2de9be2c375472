import type { TableName } from '@/db/database';
import {
  dueHabitsWithStreaks,
  findHabit,
  habitHistory,
  habitProgress,
  listHabits,
} from '@/db/habits';
import { checklistsPerPage } from '@/lib/logs/history';
import type { Ticked } from '@/lib/routines/checklist';
import type {
  Habit,
  HabitProgress,
  HabitWithStreak,
} from '@/lib/routines/habit';
import type { Day } from '@/lib/time/days';
import { usePaging, type PagedHistory } from '../logs/use-paging';
import { useToday } from '../use-clock';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';

const habitTables: TableName[] = ['habits', 'pastHabitSchedules'];
const withChecks: TableName[] = [...habitTables, 'habitChecks'];

export function useHabits(): { active: Habit[]; archived: Habit[] } {
  const habits = useLiveQuery(habitTables, listHabits);

  return {
    active: habits.filter(({ archived }) => !archived),
    archived: habits.filter(({ archived }) => archived),
  };
}

export function useEditedHabit(): Edited<Habit> {
  return useEditedRecord(findHabit);
}

export function useDueHabits(today: Day): HabitWithStreak[] {
  return useLiveQuery(withChecks, dueHabitsWithStreaks, today);
}

/** Undefined once the habit is deleted. */
export function useHabitProgress(
  id: number,
  today: Day,
): HabitProgress | undefined {
  return useLiveQuery(withChecks, habitProgress, id, today);
}

export function useHabitHistory(): PagedHistory<Ticked<Habit>> {
  const [dayCount, showMore] = usePaging(checklistsPerPage);
  const days = useLiveQuery(withChecks, habitHistory, useToday(), dayCount);

  return { days, hasMore: true, showMore };
}
