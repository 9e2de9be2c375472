import type { Nutrient } from '@lovage/shared';
import { expect, it } from 'vitest';
import { scoreLabel } from './label-score';

const row: Nutrient = {
  name: 'Vitamin B12',
  amount: 6,
  unit: 'mcg',
  kind: 'vitamin',
};

it.each([{ name: 'vitamin B-12' }, { unit: 'µg' }])(
  'counts a row that differs by %o as right',
  (change) => {
    expect(scoreLabel([{ ...row, ...change }], [row])).toEqual({
      right: [row],
      missed: [],
      wrong: [],
    });
  },
);

it.each([{ name: 'Vitamin B1' }, { amount: 60 }, { unit: 'mg' }])(
  'counts a row that differs by %o as wrong',
  (change) => {
    const returned = { ...row, ...change };

    expect(scoreLabel([row], [returned])).toEqual({
      right: [],
      missed: [row],
      wrong: [returned],
    });
  },
);

it('counts a row without its amount as missed but not wrong', () => {
  expect(scoreLabel([row], [{ ...row, amount: null, unit: null }])).toEqual({
    right: [],
    missed: [row],
    wrong: [],
  });
});
