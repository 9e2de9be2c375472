import { expect, it } from 'vitest';
import { catalog } from '../src/ingredients';
import { sampleDish } from '../test/sample-recipe';
import { checkNutrition } from './nutrition-rules';

it('refuses a dinner that cannot be boosted', () => {
  const dish = sampleDish({
    ingredients: [{ key: 'salmon', qty: 400, unit: 'g' }],
  });

  expect(checkNutrition(dish, catalog)).toEqual([
    'a lunch or dinner needs a protein row',
  ]);
});

it('accepts a snack with no protein row', () => {
  const dish = sampleDish({
    meals: ['snack'],
    ingredients: [{ key: 'almonds', qty: 60, unit: 'g' }],
  });

  expect(checkNutrition(dish, catalog)).toEqual([]);
});

it('refuses a protein row in a recipe with little protein', () => {
  const dish = sampleDish({ meals: ['snack'], servings: 8 });

  expect(checkNutrition(dish, catalog)).toEqual([
    '10 g of protein a serving; a boost needs 15 g',
  ]);
});

it('refuses a recipe whose other rows carry much of the protein', () => {
  const dish = sampleDish({
    ingredients: [
      { key: 'salmon', qty: 300, unit: 'g', isProtein: true },
      { key: 'cod', qty: 300, unit: 'g' },
    ],
  });

  expect(checkNutrition(dish, catalog)).toEqual([
    'protein rows give 53% of the protein; a boost needs 70%',
  ]);
});

it.each([
  [4, 208],
  [1, 832],
])('refuses a dinner for %d at %d kcal a serving', (servings, kcal) => {
  expect(checkNutrition(sampleDish({ servings }), catalog)).toEqual([
    `${kcal} kcal a serving is implausible; expected 350 to 800`,
  ]);
});
