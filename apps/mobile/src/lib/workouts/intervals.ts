import type { IntervalKind, WorkoutInterval } from '@lovage/content/wellness';

export function totalSeconds(intervals: WorkoutInterval[]): number {
  return intervals.reduce((sum, { seconds }) => sum + seconds, 0);
}

export function totalMinutes(intervals: WorkoutInterval[]): number {
  return Math.round(totalSeconds(intervals) / 60);
}

export interface Step {
  /** Counted from 1. */
  number: number;
  interval: WorkoutInterval;
  secondsLeft: number;
  next: WorkoutInterval | undefined;
}

/** Where a session stands after some seconds, or undefined once it is over. */
export function stepAt(
  intervals: WorkoutInterval[],
  second: number,
): Step | undefined {
  let end = 0;
  for (const [index, interval] of intervals.entries()) {
    end += interval.seconds;
    if (second < end) {
      return {
        number: index + 1,
        interval,
        secondsLeft: end - second,
        next: intervals[index + 1],
      };
    }
  }
  return undefined;
}

export interface Exercise extends WorkoutInterval {
  rounds: number;
}

/** Each exercise of one kind once, in the order in which they first come. */
export function exercisesOf(
  intervals: WorkoutInterval[],
  kind: IntervalKind,
): Exercise[] {
  const byName = new Map<string, Exercise>();
  for (const interval of intervals) {
    if (interval.kind !== kind) continue;
    const earlierRounds = byName.get(interval.label.en)?.rounds ?? 0;
    byName.set(interval.label.en, { ...interval, rounds: earlierRounds + 1 });
  }
  return [...byName.values()];
}
