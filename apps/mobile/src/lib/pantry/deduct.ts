import { getIngredient } from '@lovage/content';
import { inUnit, isLess, kindOf, sizeOf } from '../amounts/quantity';
import type { PantryItem } from './grocery';
import type { Needs } from './stock';

export interface Deduction {
  item: PantryItem;
  /** In the item's own unit, and never more than it holds. */
  qty: number;
}

/** What cooking takes out of the pantry. Staples and other kinds of unit are left alone. */
export function deductionsFor(needs: Needs, pantry: PantryItem[]): Deduction[] {
  const deductions: Deduction[] = [];

  for (const [canonicalKey, needed] of needs) {
    const { isStaple, measuredBy } = getIngredient(canonicalKey);
    if (isStaple) continue;

    let rest = needed;
    for (const item of pantry) {
      const isUsable =
        item.canonicalKey === canonicalKey &&
        kindOf(item) === measuredBy &&
        item.qty > 0;
      if (!isUsable || !isLess(0, rest)) continue;

      deductions.push({
        item,
        qty: isLess(rest, sizeOf(item)) ? inUnit(rest, item.unit) : item.qty,
      });
      rest -= sizeOf(item);
    }
  }
  return deductions;
}
