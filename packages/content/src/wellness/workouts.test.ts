import { expect, it } from 'vitest';
import { workoutSessions } from './workouts';

it('runs the warm-up, then each round with rests between exercises, then the cool-down', () => {
  const { intervals } = workoutSessions[0];

  expect(
    intervals.map(({ kind, label, seconds }) => [kind, label.en, seconds]),
  ).toEqual([
    ['warmUp', 'Easy march', 40],
    ['warmUp', 'Hip circles', 40],
    ['warmUp', 'Gentle twists', 40],
    ['work', 'Half squats', 30],
    ['rest', 'Rest', 20],
    ['work', 'Calf raises', 30],
    ['rest', 'Rest', 20],
    ['work', 'Side leg lifts', 30],
    ['rest', 'Rest', 20],
    ['work', 'Side steps', 30],
    ['rest', 'Rest', 20],
    ['work', 'Half squats', 30],
    ['rest', 'Rest', 20],
    ['work', 'Calf raises', 30],
    ['rest', 'Rest', 20],
    ['work', 'Side leg lifts', 30],
    ['rest', 'Rest', 20],
    ['work', 'Side steps', 30],
    ['coolDown', 'Slow walk', 40],
    ['coolDown', 'Calf stretch', 40],
    ['coolDown', 'Side stretch', 40],
  ]);
});
