import { expect, it } from 'vitest';
import { recipeIndexFor } from '@/i18n/recipe-index-for';
import { frittata, groceriesOf } from '../../../test/support/kitchen';
import { stockOf } from '../pantry/stock';
import { filtersFor, findRecipes } from './find-recipes';

function find(filters, { favorites = [], pantry = [], language = 'en' } = {}) {
  const { found, inOtherPhases } = findRecipes(
    recipeIndexFor(language),
    { ...filtersFor(null), ...filters },
    { favorites: new Set(favorites), stock: stockOf(pantry) },
  );
  return {
    recipes: found.map(({ recipe }) => recipe),
    ids: found.map(({ recipe }) => recipe.id),
    inOtherPhases,
  };
}

it.each([
  ['its title', 'frittata', 'chicken-spinach-frittata'],
  ['an ingredient', 'nutmeg', 'chicken-spinach-frittata'],
  ['a meal', 'snack', 'guacamole-radishes'],
  ['a tag', 'vegan', 'guacamole-radishes'],
  ['a regional name', 'courgette', 'zucchini-noodles-beef-ragu'],
  ['a regional name of two words', 'minced beef', 'zucchini-noodles-beef-ragu'],
  ['a general word', 'fish', 'lemon-dill-salmon'],
])('finds a recipe by %s', (_, query, id) => {
  expect(find({ query }).ids).toContain(id);
});

it('finds a recipe by its English name in another language', () => {
  expect(find({ query: 'salmon' }, { language: 'ja' }).ids).toContain(
    'lemon-dill-salmon',
  );
});

it('ranks a title above an ingredient', () => {
  expect(find({ query: 'ginger' }).ids.slice(0, 2)).toEqual([
    'ginger-beef-broccoli',
    'ginger-pork-cabbage',
  ]);
});

it('ranks egg above eggplant', () => {
  const { ids } = find({ query: 'egg' });

  expect(ids.filter((id) => /frittata|eggplant/.test(id))).toEqual([
    'chicken-spinach-frittata',
    'smoky-eggplant-dip',
  ]);
});

it.each([
  ['en', 'chicken'],
  ['de', 'huhn'],
  ['nl', 'kip'],
  ['th', 'ไก่'],
])('in %s finds with "%s" chicken, and not its eggs', (language, query) => {
  const { ids } = find({ query }, { language });

  expect(ids.filter((id) => ['chicken-larb', 'menemen'].includes(id))).toEqual([
    'chicken-larb',
  ]);
});

it('ranks a name of two words above the two words apart', () => {
  const withScallion = find({ canonicalKey: 'scallion' }).ids;

  expect(
    find({ query: 'green onion' }).ids.slice(0, withScallion.length).sort(),
  ).toEqual(withScallion.sort());
});

it('settles a tie by title', () => {
  expect(
    find({})
      .recipes.slice(0, 2)
      .map(({ title }) => title.en),
  ).toEqual(['Almond and flax bread', 'Almond schnitzel with cucumber salad']);
});

it('counts what other phases have', () => {
  expect(find({ query: 'tofu', phase: 1 })).toMatchObject({
    ids: [],
    inOtherPhases: 3,
  });
});

it('filters by meal', () => {
  expect(find({ query: 'tofu', meal: 'breakfast' }).ids).toEqual([
    'turmeric-tofu-scramble',
  ]);
});

it('sorts the quickest first', () => {
  const minutes = find({ order: 'time' }).recipes.map(
    (recipe) => recipe.totalMinutes,
  );

  expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
});

it('sorts the most protein first', () => {
  const grams = find({ order: 'protein' }).recipes.map(
    (recipe) => recipe.proteinPerServing_g,
  );

  expect(grams).toEqual([...grams].sort((a, b) => b - a));
});

it('sorts by pantry match within the other filters', () => {
  const home = {
    pantry: groceriesOf(frittata),
    favorites: ['bigos', frittata.id],
  };

  expect(find({ byPantry: true, onlyFavorites: true }, home).ids).toEqual([
    frittata.id,
    'bigos',
  ]);
});
