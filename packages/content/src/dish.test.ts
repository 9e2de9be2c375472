import { expect, it } from 'vitest';
import { sampleDish, sampleRecipe } from '../test/sample-recipe';
import { buildDish, firstPhaseOf } from './dish';
import { catalog } from './ingredients';
import { localize } from './languages';

it("suits every phase from its latest ingredient's onwards", () => {
  const dish = sampleDish({
    ingredients: [
      { key: 'salmon', qty: 400, unit: 'g' },
      { key: 'brown-rice', qty: 100, unit: 'g' },
    ],
  });

  expect(dish.phases).toEqual([3, 4]);
  expect(firstPhaseOf(dish)).toBe(3);
});

it.each([
  ['coconut-milk', ['vegetarian', 'vegan', 'dairyFree']],
  ['ghee', ['vegetarian']],
  ['chicken-stock', ['dairyFree']],
])('derives the diet tags of a recipe with %s', (key, tags) => {
  const dish = sampleDish({
    totalMinutes: 31,
    ingredients: [{ key, qty: 100, unit: 'ml' }],
  });

  expect(dish.tags).toEqual(tags);
});

it('is quick at 30 minutes', () => {
  expect(sampleDish({ totalMinutes: 30 }).tags).toContain('quick');
});

it('gives each step its rows and its timer in seconds', () => {
  const dish = sampleDish({
    steps: [
      { text: 'Fry for 6 minutes.', adds: ['salmon'], timerMinutes: 6 },
      { text: 'Serve.' },
    ],
  });

  expect(dish.stepDetails).toEqual([
    { rowIds: ['salmon'], timerSec: 360 },
    { rowIds: [] },
  ]);
});

it('falls back to English where a language lacks the recipe', () => {
  const { title } = buildDish(sampleRecipe(), catalog, {
    de: { 'fried-salmon': { title: 'Gebratener Lachs', steps: ['Braten.'] } },
    sv: {},
  });

  expect(localize(title, 'de')).toBe('Gebratener Lachs');
  expect(localize(title, 'sv')).toBe('Fried salmon');
});
