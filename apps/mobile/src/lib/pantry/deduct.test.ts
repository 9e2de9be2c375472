import { expect, it } from 'vitest';
import { grocery } from '../../../test/support/kitchen';
import { deductionsFor } from './deduct';
import { needsOf } from './stock';

const taken = (needed, ...pantry) =>
  deductionsFor(needsOf([needed]), pantry).map(({ qty }) => qty);

it('takes the amount in the item’s own unit', () => {
  expect(
    taken(grocery('spinach', 400, 'g'), grocery('spinach', 1, 'kg')),
  ).toEqual([0.4]);
});

it('takes no more than there is', () => {
  expect(taken(grocery('egg', 8), grocery('egg', 3))).toEqual([3]);
});

it('goes on to the next item of the same ingredient', () => {
  expect(
    taken(
      grocery('egg', 8),
      grocery('egg', 6),
      grocery('egg', 6),
      grocery('egg', 6),
    ),
  ).toEqual([6, 2]);
});

it('never takes a staple', () => {
  expect(
    taken(grocery('olive-oil', 2, 'tbsp'), grocery('olive-oil', 500, 'ml')),
  ).toEqual([]);
});

it('leaves another kind of unit alone', () => {
  expect(
    taken(grocery('chicken-breast', 200, 'g'), grocery('chicken-breast', 2)),
  ).toEqual([]);
});
