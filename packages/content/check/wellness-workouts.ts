import { repeated, without } from './lists';
import type { EnglishStrings, WorkoutPlan } from './wellness-schemas';

const weeks = [1, 2, 3, 4];
const days = [1, 2, 3];
const blocks = ['warmUp', 'circuit', 'coolDown'] as const;

export function checkWorkouts(
  plans: WorkoutPlan[],
  english: EnglishStrings,
): string[] {
  const ids = plans.map(({ id }) => id);
  return [
    ...repeated(ids).map((id) => `${id}: repeated id`),
    ...without(ids, Object.keys(english.workouts)).map(
      (id) => `${id}: no English title`,
    ),
    ...plans.flatMap(emptyBlocks),
    ...checkExercises(plans, Object.keys(english.exercises)),
    ...checkSchedule(plans),
    ...checkGrowth(plans),
  ];
}

function emptyBlocks(plan: WorkoutPlan): string[] {
  return blocks
    .filter((block) => plan[block].exercises.length === 0)
    .map((block) => `${plan.id}: ${block} has no exercises`);
}

function checkExercises(plans: WorkoutPlan[], known: string[]): string[] {
  const planned = plans.flatMap((plan) =>
    blocks.flatMap((block) => plan[block].exercises),
  );
  const used = [...new Set(planned), 'rest'];
  return [
    ...without(used, known).map((id) => `unknown exercise "${id}"`),
    ...without(known, used).map((id) => `no session uses the exercise "${id}"`),
  ];
}

function checkSchedule(plans: WorkoutPlan[]): string[] {
  const wanted = weeks.flatMap((week) => days.map((day) => `${week}/${day}`));
  const found = plans.map(({ week, day }) => `${week}/${day}`);
  return found.join() === wanted.join()
    ? []
    : [
        `the program must be ${weeks.length} weeks of ${days.length} sessions, in order`,
      ];
}

function checkGrowth(plans: WorkoutPlan[]): string[] {
  return weeks
    .slice(1)
    .filter((week) => workSeconds(plans, week) <= workSeconds(plans, week - 1))
    .map((week) => `week ${week} has no more work than week ${week - 1}`);
}

function workSeconds(plans: WorkoutPlan[], week: number): number {
  return plans
    .filter((plan) => plan.week === week)
    .map(
      ({ circuit }) =>
        circuit.rounds * circuit.exercises.length * circuit.seconds,
    )
    .reduce((total, seconds) => total + seconds, 0);
}
