import {
  getIngredient,
  type RecipeIngredient,
  type UnitKind,
} from '@lovage/content';
import { isLess, kindOf, sizeOf } from '../amounts/quantity';
import type { Grocery } from './grocery';

/** What the pantry holds of each ingredient, in grams, milliliters and pieces. */
export type Stock = Map<string, Partial<Record<UnitKind, number>>>;

/** How much of each ingredient some cooking takes, in the kind of unit that recipes measure it in. */
export type Needs = Map<string, number>;

export type Availability = 'enough' | 'low' | 'missing';

export function stockOf(pantry: Grocery[]): Stock {
  const stock: Stock = new Map();
  for (const item of pantry) {
    if (item.canonicalKey === null || item.qty <= 0) continue;

    const held = stock.get(item.canonicalKey) ?? {};
    held[kindOf(item)] = (held[kindOf(item)] ?? 0) + sizeOf(item);
    stock.set(item.canonicalKey, held);
  }
  return stock;
}

export function needsOf(
  rows: Pick<RecipeIngredient, 'canonicalKey' | 'qty' | 'unit'>[],
): Needs {
  const needs: Needs = new Map();
  for (const row of rows) {
    if (getIngredient(row.canonicalKey).isOnTap) continue;
    needs.set(
      row.canonicalKey,
      (needs.get(row.canonicalKey) ?? 0) + sizeOf(row),
    );
  }
  return needs;
}

/** An ingredient held in another kind of unit can't be compared, and counts as enough. */
export function availabilityOf(
  canonicalKey: string,
  needed: number,
  stock: Stock,
): Availability {
  const held = stock.get(canonicalKey);
  if (!held) return 'missing';

  const { isStaple, measuredBy } = getIngredient(canonicalKey);
  return !isStaple && isLess(held[measuredBy] ?? Infinity, needed)
    ? 'low'
    : 'enough';
}

/** What is still needed after taking off what the pantry holds in the same kind of unit. */
export function subtractStock(needs: Needs, stock: Stock): Needs {
  const rest: Needs = new Map();
  for (const [canonicalKey, needed] of needs) {
    const held =
      stock.get(canonicalKey)?.[getIngredient(canonicalKey).measuredBy] ?? 0;
    if (isLess(held, needed)) rest.set(canonicalKey, needed - held);
  }
  return rest;
}

/** The rest of just those ingredients that a recipe marks as missing or low. */
export function shortfallOf(needs: Needs, stock: Stock): Needs {
  const lacking = [...needs].filter(
    ([canonicalKey, needed]) =>
      availabilityOf(canonicalKey, needed, stock) !== 'enough',
  );
  return subtractStock(new Map(lacking), stock);
}
