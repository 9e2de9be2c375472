import { expect, it } from 'vitest';
import { workoutSessions } from './workouts';

const firstSession = workoutSessions[0].intervals.map(
  ({ kind, label, seconds }) => [kind, label.en, seconds],
);

it('opens with the warm-up', () => {
  expect(firstSession.slice(0, 3)).toEqual([
    ['warmUp', 'Easy march', 40],
    ['warmUp', 'Hip circles', 40],
    ['warmUp', 'Gentle twists', 40],
  ]);
});

it('repeats the circuit with a rest between exercises and none after the last', () => {
  const rest = ['rest', 'Rest', 20];
  const round = [
    ['work', 'Half squats', 30],
    rest,
    ['work', 'Calf raises', 30],
    rest,
    ['work', 'Side leg lifts', 30],
    rest,
    ['work', 'Side steps', 30],
  ];

  expect(firstSession.slice(3, -3)).toEqual([...round, rest, ...round]);
});

it('closes with the cool-down', () => {
  expect(firstSession.slice(-3)).toEqual([
    ['coolDown', 'Slow walk', 40],
    ['coolDown', 'Calf stretch', 40],
    ['coolDown', 'Side stretch', 40],
  ]);
});
