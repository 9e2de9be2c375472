import type { IntervalKind } from '@lovage/content/wellness';
import { expect, it } from 'vitest';
import { exercisesOf, stepAt } from './intervals';

function interval(kind: IntervalKind, name: string, seconds: number) {
  return { kind, label: { en: name }, howTo: { en: 'Go gently.' }, seconds };
}

const intervals = [
  interval('work', 'Squats', 30),
  interval('rest', 'Rest', 20),
  interval('work', 'Steps', 30),
  interval('work', 'Squats', 30),
];

it.each([
  [0, 1, 30],
  [29, 1, 1],
  [30, 2, 20],
  [109, 4, 1],
])('after %i s is at step %i with %i s left', (second, number, secondsLeft) => {
  expect(stepAt(intervals, second)).toMatchObject({ number, secondsLeft });
});

it('has no step once the last interval is over', () => {
  expect(stepAt(intervals, 110)).toBeUndefined();
});

it('lists a repeated exercise once, with its rounds', () => {
  expect(exercisesOf(intervals, 'work')).toMatchObject([
    { label: { en: 'Squats' }, rounds: 2 },
    { label: { en: 'Steps' }, rounds: 1 },
  ]);
});
