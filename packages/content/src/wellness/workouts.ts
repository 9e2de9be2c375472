import plans from '../../data/wellness/workouts.json';
import { collectText } from './collect-text';
import { locales } from './locales';
import type { IntervalKind, WorkoutInterval, WorkoutSession } from './types';

/** Exercises that follow one another, each for the same time. */
interface Block {
  exercises: string[];
  seconds: number;
}

interface Circuit extends Block {
  rounds: number;
  restSeconds: number;
}

function interval(
  kind: IntervalKind,
  exerciseId: string,
  seconds: number,
): WorkoutInterval {
  return {
    kind,
    label: collectText(
      locales,
      ({ exercises }) => exercises?.[exerciseId]?.name,
    ),
    howTo: collectText(
      locales,
      ({ exercises }) => exercises?.[exerciseId]?.howTo,
    ),
    seconds,
  };
}

function blockIntervals(kind: IntervalKind, block: Block): WorkoutInterval[] {
  return block.exercises.map((id) => interval(kind, id, block.seconds));
}

function circuitIntervals(circuit: Circuit): WorkoutInterval[] {
  const rest = interval('rest', 'rest', circuit.restSeconds);
  const round = blockIntervals('work', circuit).flatMap((work) => [work, rest]);
  const rounds = Array.from({ length: circuit.rounds }, () => round);
  // The cool-down takes the place of the last rest.
  return rounds.flat().slice(0, -1);
}

/** In the order in which they are done. */
export const workoutSessions: WorkoutSession[] = plans.map((plan) => ({
  id: plan.id,
  week: plan.week,
  day: plan.day,
  title: collectText(locales, ({ workouts }) => workouts?.[plan.id]?.title),
  intervals: [
    ...blockIntervals('warmUp', plan.warmUp),
    ...circuitIntervals(plan.circuit),
    ...blockIntervals('coolDown', plan.coolDown),
  ],
}));
