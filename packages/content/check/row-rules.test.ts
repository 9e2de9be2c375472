import { expect, it } from 'vitest';
import type { RecipeFileRow } from '../src/file-formats';
import { catalog } from '../src/ingredients';
import { sampleRecipe } from '../test/sample-recipe';
import { checkRows } from './row-rules';

function checkRow(row: RecipeFileRow) {
  const steps = [{ text: 'Serve.', adds: [row.key] }];
  return checkRows(sampleRecipe({ ingredients: [row], steps }), catalog);
}

it('refuses an ingredient that the catalog lacks', () => {
  expect(checkRow({ key: 'samphire', qty: 50, unit: 'g' })).toEqual([
    'unknown ingredient "samphire"',
  ]);
});

it.each(['honey', 'maple-syrup', 'milk', 'soy-sauce', 'flour', 'orange-juice'])(
  'refuses %s as excluded',
  (key) => {
    expect(checkRow({ key, qty: 1, unit: 'tbsp' })).toEqual([
      `excluded ingredient "${key}"`,
    ]);
  },
);

it('does not take buckwheat flour for wheat', () => {
  expect(checkRow({ key: 'buckwheat-flour', qty: 50, unit: 'g' })).toEqual([]);
});

it('refuses an ingredient measured in another kind of unit', () => {
  expect(checkRow({ key: 'egg', qty: 100, unit: 'g' })).toEqual([
    '"egg" is measured by count, not in "g"',
  ]);
});

it('refuses a row that no step uses', () => {
  const recipe = sampleRecipe({ steps: [{ text: 'Serve.' }] });

  expect(checkRows(recipe, catalog)).toEqual(['no step uses the row "salmon"']);
});

it('refuses a row that two steps use', () => {
  const step = { text: 'Fry the salmon.', adds: ['salmon'] };
  const recipe = sampleRecipe({ steps: [step, step] });

  expect(checkRows(recipe, catalog)).toEqual([
    'two steps use the row "salmon"',
  ]);
});

it('refuses a step that adds something with no row', () => {
  const recipe = sampleRecipe({
    steps: [{ text: 'Fry.', adds: ['salmon', 'dill'] }],
  });

  expect(checkRows(recipe, catalog)).toEqual([
    'a step adds "dill", which is no row',
  ]);
});

it('refuses two rows with one id', () => {
  const row = { key: 'salmon', qty: 200, unit: 'g' } as const;
  const recipe = sampleRecipe({ ingredients: [row, row] });

  expect(checkRows(recipe, catalog)).toEqual(['two rows have the id "salmon"']);
});
