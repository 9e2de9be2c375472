import {
  getIngredient,
  type RecipeIngredient,
  type UnitKind,
} from '@lovage/content';
import { isLess, kindOf, sizeOf } from '../amounts/quantity';
import { finestStep } from '../amounts/round-amount';
import type { Grocery } from './grocery';

/** In grams, milliliters or pieces. */
interface Held {
  size: number;
  /** What rounding hides: 200 g shows as 7 oz, so holding 7 oz is enough. */
  leeway: number;
}

/** What the pantry holds of each ingredient. */
export type Stock = Map<string, Partial<Record<UnitKind, Held>>>;

/** How much of each ingredient some cooking takes, in the kind of unit that recipes measure it in. */
export type Needs = Map<string, number>;

export type Availability = 'enough' | 'low' | 'missing';

export function stockOf(pantry: Grocery[]): Stock {
  const stock: Stock = new Map();
  for (const item of pantry) {
    if (item.canonicalKey === null || item.qty <= 0) continue;

    const held = stock.get(item.canonicalKey) ?? {};
    const { unit } = item;
    held[kindOf(item)] = {
      size: (held[kindOf(item)]?.size ?? 0) + sizeOf(item),
      leeway: sizeOf({ qty: finestStep(unit, item.canonicalKey) / 2, unit }),
    };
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
  if (!stock.has(canonicalKey)) return 'missing';

  const { isStaple, measuredBy } = getIngredient(canonicalKey);
  const held = stock.get(canonicalKey)?.[measuredBy];
  return isStaple || !held || covers(held, needed) ? 'enough' : 'low';
}

/** What is still needed after taking off what the pantry holds in the same kind of unit. */
export function subtractStock(needs: Needs, stock: Stock): Needs {
  const rest: Needs = new Map();
  for (const [canonicalKey, needed] of needs) {
    const held =
      stock.get(canonicalKey)?.[getIngredient(canonicalKey).measuredBy];
    if (!held) rest.set(canonicalKey, needed);
    else if (!covers(held, needed)) rest.set(canonicalKey, needed - held.size);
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

function covers({ size, leeway }: Held, needed: number): boolean {
  return isLess(needed, size + leeway);
}
