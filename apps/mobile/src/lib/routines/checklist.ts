import type { HistoryDay } from '../logs/history';
import type { Day } from '../time/days';

/** A dose of a supplement or a check of a habit, by that supplement's or habit's id. */
export interface Tick {
  id: number;
  date: Day;
}

export type Ticked<Routine> = Routine & { isDone: boolean };

/** Returns whether the change was stored. */
export type SetTick = (tick: Tick, isDone: boolean) => boolean;

/** For each day, what was due on it and what was ticked even so. Days with neither are left out. */
export function checklists<Routine extends { id: number }>(
  routines: Routine[],
  ticks: Tick[],
  days: Day[],
  isDue: (routine: Routine, day: Day) => boolean,
): HistoryDay<Ticked<Routine>>[] {
  const done = new Set(ticks.map(({ id, date }) => `${id} ${date}`));

  return days
    .map((date) => ({
      date,
      items: routines
        .map((routine) => ({
          ...routine,
          isDone: done.has(`${routine.id} ${date}`),
        }))
        .filter((item) => item.isDone || isDue(item, date)),
    }))
    .filter(({ items }) => items.length > 0);
}
