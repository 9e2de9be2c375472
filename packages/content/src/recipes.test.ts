import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { findRecipe, recipes } from './recipes';
import { phases } from './vocabulary';

it('bundles every recipe file once', () => {
  const files = readdirSync(new URL('../data/recipes', import.meta.url)).filter(
    (name) => name.endsWith('.json'),
  );

  expect(recipes.map(({ id }) => `${id}.json`).sort()).toEqual(files.sort());
});

it('derives 25 g of protein a serving for the frittata', () => {
  expect(findRecipe('chicken-spinach-frittata')?.proteinPerServing_g).toBe(25);
});

it('finds no recipe for an unknown id', () => {
  expect(findRecipe('sticky-toffee-pudding')).toBeUndefined();
});

it.each(phases)(
  'pictures neighbors in the phase %d list differently',
  (phase) => {
    const list = recipes
      .filter((recipe) => recipe.phases.includes(phase))
      .sort((a, b) => a.title.en.localeCompare(b.title.en, 'en'));

    const lookalikes = list.filter(({ glyph, tint }, index) => {
      const above = list[index - 1];
      return glyph === above?.glyph || tint === above?.tint;
    });

    expect(lookalikes.map((recipe) => recipe.id)).toEqual([]);
  },
);
