import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { HistoryDay } from '@/lib/logs/history';
import { checklists, type Ticked } from '@/lib/routines/checklist';
import {
  isHabitDue,
  retiredSchedule,
  streaksOf,
  type Habit,
  type HabitProgress,
  type HabitValues,
  type HabitWithStreak,
} from '@/lib/routines/habit';
import { daysFrom, shiftDay, type Day } from '@/lib/time/days';
import type { Database } from './database';
import { habitChecks, habits, pastHabitSchedules } from './schema';
import { ticksBetween } from './ticks';

/** In the order of the day, archived ones included. */
export function listHabits(db: Database): Habit[] {
  const past = db
    .select()
    .from(pastHabitSchedules)
    .orderBy(pastHabitSchedules.lastDate)
    .all();

  return db
    .select()
    .from(habits)
    .orderBy(habits.reminderTime, habits.id)
    .all()
    .map((habit) => ({
      ...habit,
      pastSchedules: past.filter(({ habitId }) => habitId === habit.id),
    }));
}

export function findHabit(db: Database, id: number): Habit | undefined {
  return listHabits(db).find((habit) => habit.id === id);
}

export function addHabit(db: Database, values: HabitValues, now: Date): number {
  return db
    .insert(habits)
    .values({ ...values, createdAt: now.toISOString() })
    .returning({ id: habits.id })
    .get().id;
}

export function updateHabit(
  db: Database,
  id: number,
  values: HabitValues,
  today: Day,
): void {
  const habit = findHabit(db, id);
  const isCheckedToday =
    db.select().from(habitChecks).where(checkOf(id, today)).get() !== undefined;
  const retired =
    habit && retiredSchedule(habit, values.days, today, isCheckedToday);

  if (retired)
    db.insert(pastHabitSchedules)
      .values({ habitId: id, ...retired })
      .run();
  db.update(habits).set(values).where(eq(habits.id, id)).run();
}

export function setHabitArchived(
  db: Database,
  id: number,
  archived: boolean,
): void {
  db.update(habits).set({ archived }).where(eq(habits.id, id)).run();
}

/** Its checks and past schedules go with it. */
export function deleteHabit(db: Database, id: number): void {
  db.delete(habits).where(eq(habits.id, id)).run();
}

export function setHabitChecked(
  db: Database,
  habitId: number,
  date: Day,
  isChecked: boolean,
): void {
  if (isChecked)
    db.insert(habitChecks)
      .values({ habitId, date })
      .onConflictDoNothing()
      .run();
  else db.delete(habitChecks).where(checkOf(habitId, date)).run();
}

/** The checklists of the days up to `last`, newest first. */
export function habitHistory(
  db: Database,
  last: Day,
  dayCount: number,
): HistoryDay<Ticked<Habit>>[] {
  const first = shiftDay(last, 1 - dayCount);

  return checklists(
    listHabits(db),
    ticksBetween(db, 'habitChecks', first, last),
    daysFrom(first, dayCount).reverse(),
    isHabitDue,
  );
}

export function habitsDueOn(db: Database, day: Day): Ticked<Habit>[] {
  return habitHistory(db, day, 1)
    .flatMap(({ items }) => items)
    .filter(({ archived }) => !archived);
}

export function dueHabitsWithStreaks(
  db: Database,
  today: Day,
): HabitWithStreak[] {
  return habitsDueOn(db, today).map((habit) => ({
    ...habit,
    streak: currentStreak(db, habit, today),
  }));
}

export function habitProgress(
  db: Database,
  id: number,
  today: Day,
): HabitProgress | undefined {
  const habit = findHabit(db, id);
  if (!habit) return undefined;

  const checks = latestChecks(db, id);
  return {
    ...streaksOf(habit, checks, today),
    isArchived: habit.archived,
    isDueToday: isHabitDue(habit, today),
    isDoneToday: checks.includes(today),
  };
}

/** Reads back only about as far as the streak reaches, however long the history is. */
function currentStreak(db: Database, habit: Habit, today: Day): number {
  for (let limit = 100; ; limit *= 4) {
    const checks = latestChecks(db, habit.id, limit);
    const { current, hasBreak } = streaksOf(habit, checks, today);
    if (hasBreak || checks.length < limit) return current;
  }
}

const noLimit = -1;

function latestChecks(db: Database, habitId: number, limit = noLimit): Day[] {
  // Every tick reads these for every habit, and one row costs far less than a row a day.
  const rows = db.values<[string]>(sql`
    SELECT json_group_array(date) FROM (
      SELECT date FROM habitChecks WHERE habitId = ${habitId} ORDER BY date DESC LIMIT ${limit}
    )`);

  return rows.flatMap(([dates]) => JSON.parse(dates));
}

function checkOf(habitId: number, date: Day): SQL | undefined {
  return and(eq(habitChecks.habitId, habitId), eq(habitChecks.date, date));
}
