import { expect, it } from 'vitest';
import { flagOf, hasOrderedRange } from './lab-result';

it.each([
  [100, 70, 99, 'above'],
  [69.9, 70, 99, 'below'],
  [99, 70, 99, null],
  [70, 70, 99, null],
  [6, null, 5, 'above'],
  [-6, null, 5, null],
  [29, 30, null, 'below'],
  [900, 30, null, null],
  [0.1, null, 0, 'above'],
  [-0.1, 0, null, 'below'],
  [5, null, null, null],
])(
  'flags %s in a range from %s to %s as %s',
  (value, refLow, refHigh, flag) => {
    expect(flagOf({ value, refLow, refHigh })).toBe(flag);
  },
);

it.each([
  [70, 99, true],
  [5, 5, true],
  [5, null, true],
  [null, -5, true],
  [99, 70, false],
  [1, 0, false],
])('takes a range from %s to %s: %s', (refLow, refHigh, isTaken) => {
  expect(hasOrderedRange({ refLow, refHigh })).toBe(isTaken);
});
