import type { Meal, Phase, Recipe } from '@lovage/content';
import { rankByPantry, type PantryMatch } from '../pantry/match';
import type { Stock } from '../pantry/stock';
import { search } from '../search/search';
import type { RecipeIndex } from './recipe-index';

export const recipeOrders = ['best', 'time', 'protein'] as const;

/** Null leaves a filter off. */
export interface RecipeFilters {
  query: string;
  phase: Phase | null;
  meal: Meal | null;
  canonicalKey: string | null;
  onlyFavorites: boolean;
  byPantry: boolean;
  order: (typeof recipeOrders)[number];
}

export interface FoundRecipe {
  recipe: Recipe;
  match?: PantryMatch;
}

export interface FoundRecipes {
  found: FoundRecipe[];
  /** How many more would be listed without the phase filter. */
  inOtherPhases: number;
}

export function filtersFor(phase: Phase | null): RecipeFilters {
  return {
    query: '',
    phase,
    meal: null,
    canonicalKey: null,
    onlyFavorites: false,
    byPantry: false,
    order: 'best',
  };
}

export function findRecipes(
  index: RecipeIndex,
  {
    query,
    phase,
    meal,
    canonicalKey,
    onlyFavorites,
    byPantry,
    order,
  }: RecipeFilters,
  { favorites, stock }: { favorites: Set<string>; stock: Stock },
): FoundRecipes {
  const inAnyPhase = search(index, query).filter(
    (recipe) =>
      (!meal || recipe.meals.includes(meal)) &&
      (!onlyFavorites || favorites.has(recipe.id)) &&
      (!canonicalKey ||
        recipe.ingredients.some((row) => row.canonicalKey === canonicalKey)),
  );
  const listed = inAnyPhase.filter(
    (recipe) => !phase || recipe.phases.includes(phase),
  );
  const inOtherPhases = inAnyPhase.length - listed.length;

  if (byPantry) return { found: rankByPantry(listed, stock), inOtherPhases };

  if (order === 'time') listed.sort((a, b) => a.totalMinutes - b.totalMinutes);
  if (order === 'protein')
    listed.sort((a, b) => b.proteinPerServing_g - a.proteinPerServing_g);
  return { found: listed.map((recipe) => ({ recipe })), inOtherPhases };
}
