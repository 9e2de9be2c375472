import { findRecipe } from '@lovage/content';

export function bundled(id) {
  const recipe = findRecipe(id);
  if (!recipe) throw new Error(`No recipe is called ${id}.`);
  return recipe;
}

/** For 4: 200 g chicken breast, 8 eggs, 150 g spinach, ½ onion, olive oil, salt and nutmeg. */
export const frittata = bundled('chicken-spinach-frittata');

export function grocery(canonicalKey, qty, unit = 'piece') {
  return { name: canonicalKey, canonicalKey, qty, unit };
}

/** Exactly what a recipe needs as written, but for the ingredients named. */
export function groceriesOf(recipe, ...leftOut) {
  return recipe.ingredients
    .filter((row) => !leftOut.includes(row.canonicalKey))
    .map((row) => grocery(row.canonicalKey, row.qty, row.unit));
}

/** On Thursday 7 January 2027 unless `changes` says otherwise. */
export function planned(recipe, changes = {}) {
  return {
    date: '2027-01-07',
    meal: 'lunch',
    recipeId: recipe.id,
    servings: recipe.servings,
    proteinBoost_g: 0,
    ...changes,
  };
}

export function styleOf(language = 'en', system = 'metric') {
  return { language, system };
}
