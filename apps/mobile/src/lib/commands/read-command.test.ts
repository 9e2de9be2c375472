import { expect, it } from 'vitest';
import { readCommand } from './read-command';

it.each([
  [{ kind: 'logWater' }, { kind: 'logWater', ml: 250 }],
  [
    { kind: 'logWater', ml: '500' },
    { kind: 'logWater', ml: 500 },
  ],
  [{ kind: 'startWorkout', ml: '500' }, { kind: 'startWorkout' }],
])('reads %j as %j', (params, command) => {
  expect(readCommand(params)).toEqual(command);
});

it.each([
  {},
  { kind: 'deleteAll' },
  { kind: 'logWater', ml: '12abc' },
  { kind: 'logWater', ml: 'Infinity' },
  { kind: 'logWater', ml: ['100', '200'] },
])('finds no command in %j', (params) => {
  expect(readCommand(params)).toBeUndefined();
});
