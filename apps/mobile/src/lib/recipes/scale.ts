import {
  getIngredient,
  nutritionOf,
  type Nutrition,
  type Recipe,
  type RecipeIngredient,
} from '@lovage/content';
import { convert, isLess, sizeOf } from '../amounts/quantity';
import type { Portion } from './portion';

export interface ScaledRow extends Pick<
  RecipeIngredient,
  'id' | 'canonicalKey' | 'qty' | 'unit'
> {
  qtyBeforeBoost: number;
}

export type PanAdvice = 'largerPan' | 'smallerPan' | null;

type Scalable = Pick<
  Recipe,
  'servings' | 'proteinPerServing_g' | 'ingredients'
>;

/** Exact quantities, always from the bundled recipe, so that rounding never adds up. */
export function scaleRecipe(
  recipe: Scalable,
  { servings, proteinBoost_g }: Portion,
): ScaledRow[] {
  const scale = servings / recipe.servings;
  const boost = 1 + proteinBoost_g / recipe.proteinPerServing_g;

  return recipe.ingredients.map(
    ({ id, canonicalKey, qty, unit, isProtein }) => ({
      id,
      canonicalKey,
      unit,
      qty: isProtein ? qty * scale * boost : qty * scale,
      qtyBeforeBoost: qty * scale,
    }),
  );
}

/** One row an ingredient, for the list above the steps. */
export function mergeRows(rows: ScaledRow[]): ScaledRow[] {
  const merged = new Map<string, ScaledRow>();
  for (const row of rows) {
    const total = merged.get(row.canonicalKey) ?? {
      ...row,
      qty: 0,
      qtyBeforeBoost: 0,
    };
    total.qty += convert(row, total.unit);
    total.qtyBeforeBoost += convert(
      { qty: row.qtyBeforeBoost, unit: row.unit },
      total.unit,
    );
    merged.set(row.canonicalKey, total);
  }
  return [...merged.values()];
}

export function nutritionPerServing(
  recipe: Scalable,
  proteinBoost_g: number,
): Nutrition {
  return nutritionOf(scaleRecipe(recipe, { servings: 1, proteinBoost_g }));
}

/** In whole grams a serving. It is less than the boost where other rows carry protein too. */
export function proteinGain(recipe: Scalable, proteinBoost_g: number): number {
  return (
    Math.round(nutritionPerServing(recipe, proteinBoost_g).protein_g) -
    recipe.proteinPerServing_g
  );
}

/** Heat and time don't scale, so the cook is told when the amount of food is far from what the steps expect. */
export function panAdvice(recipe: Scalable, rows: ScaledRow[]): PanAdvice {
  const share = totalGrams(rows) / totalGrams(recipe.ingredients);

  if (isLess(share, 0.5)) return 'smallerPan';
  return isLess(share, 2) ? null : 'largerPan';
}

function totalGrams(rows: (RecipeIngredient | ScaledRow)[]): number {
  return rows.reduce(
    (sum, row) =>
      sum + sizeOf(row) * getIngredient(row.canonicalKey).gramsPerUnit,
    0,
  );
}
