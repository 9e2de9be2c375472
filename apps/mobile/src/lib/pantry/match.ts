import type { Recipe } from '@lovage/content';
import { cached } from '../cached';
import { availabilityOf, needsOf, shortfallOf, type Stock } from './stock';

export interface PantryMatch {
  /** The share of the recipe's ingredients that the pantry has any of, from 0 to 1. */
  share: number;
  missing: string[];
  low: string[];
}

export interface Purchase {
  canonicalKey: string;
  recipeCount: number;
  /** The recipe that lacks the most of it, and how much. */
  recipeId: string;
  size: number;
}

const needsAsWritten = cached((recipe: Recipe) => needsOf(recipe.ingredients));

export function matchPantry(recipe: Recipe, stock: Stock): PantryMatch {
  const needs = needsAsWritten(recipe);
  const missing: string[] = [];
  const low: string[] = [];

  needs.forEach((needed, canonicalKey) => {
    const availability = availabilityOf(canonicalKey, needed, stock);
    if (availability === 'missing') missing.push(canonicalKey);
    if (availability === 'low') low.push(canonicalKey);
  });

  return { share: (needs.size - missing.length) / needs.size, missing, low };
}

/** Best match first, then fewer missing, then fewer low. Recipes that still tie keep their order. */
export function rankByPantry(
  recipes: Recipe[],
  stock: Stock,
): { recipe: Recipe; match: PantryMatch }[] {
  return recipes
    .map((recipe) => ({ recipe, match: matchPantry(recipe, stock) }))
    .sort(
      ({ match: a }, { match: b }) =>
        b.share - a.share ||
        a.missing.length - b.missing.length ||
        a.low.length - b.low.length,
    );
}

/** The one ingredient that is all that the most recipes lack. */
export function bestPurchase(
  recipes: Recipe[],
  stock: Stock,
): Purchase | undefined {
  const purchases = new Map<string, Purchase>();
  for (const recipe of recipes) {
    const [only, another] = shortfallOf(needsAsWritten(recipe), stock);
    if (!only || another) continue;

    const [canonicalKey, size] = only;
    const known = purchases.get(canonicalKey);
    const largest =
      known && known.size > size ? known : { recipeId: recipe.id, size };
    purchases.set(canonicalKey, {
      ...largest,
      canonicalKey,
      recipeCount: (known?.recipeCount ?? 0) + 1,
    });
  }

  return [...purchases.values()].sort(
    (a, b) => b.recipeCount - a.recipeCount,
  )[0];
}
