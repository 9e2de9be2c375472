import { expect, it } from 'vitest';
import {
  bundled,
  frittata,
  grocery,
  planned,
} from '../../../test/support/kitchen';
import { groceriesForPlan, groceryFor } from './shopping-list';

function lines(key, slots, pantry = []) {
  return groceriesForPlan(slots, pantry)
    .filter(({ canonicalKey }) => canonicalKey === key)
    .map(({ qty, unit }) => `${qty} ${unit}`);
}

const frittataFor = (servings, changes = {}) =>
  planned(frittata, { servings, ...changes });

it('buys the scaled and boosted amount', () => {
  expect(
    lines('chicken-breast', [frittataFor(2, { proteinBoost_g: 10 })]),
  ).toEqual(['140 g']);
});

it('sums before it rounds up, so 1.5 and 1.5 is 3', () => {
  expect(lines('onion', [frittataFor(12), frittataFor(12)])).toEqual([
    '3 piece',
  ]);
});

it('takes 3.0000000000000004 eggs for 3', () => {
  expect(groceryFor('egg', 3.0000000000000004).qty).toBe(3);
});

it('subtracts the pantry once for the whole week', () => {
  expect(
    lines('egg', [frittataFor(1), frittataFor(1)], [grocery('egg', 1)]),
  ).toEqual(['3 piece']);
});

it.each([
  [1, 'kg'],
  [2, 'lb'],
  [14, 'oz'],
])('leaves off 400 g that %d %s covers', (qty, unit) => {
  expect(
    lines(
      'chicken-breast',
      [frittataFor(8)],
      [grocery('chicken-breast', qty, unit)],
    ),
  ).toEqual([]);
});

it('does not subtract another kind of unit', () => {
  expect(
    lines('chicken-breast', [frittataFor(4)], [grocery('chicken-breast', 5)]),
  ).toEqual(['200 g']);
});

it('makes one line of spoons and milliliters', () => {
  expect(
    lines('olive-oil', [frittataFor(4), planned(bundled('spanish-tortilla'))]),
  ).toEqual([expect.stringMatching(/ ml$/)]);
});

it('never lists tap water', () => {
  expect(
    lines('water', [planned(bundled('cardamom-millet-porridge'))]),
  ).toEqual([]);
});

it('buys nothing for a meal that was taken from the pantry', () => {
  expect(
    groceriesForPlan([frittataFor(4, { takenFromPantry: true })], []),
  ).toEqual([]);
});
