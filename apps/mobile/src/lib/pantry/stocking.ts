import { convert } from '../amounts/quantity';
import { combiningKey, type Grocery, type PantryItem } from './grocery';

export type Stocked = Grocery & { barcode?: string | undefined };

/** A new item has no id yet. */
type StockedItem = Grocery & { id?: number; barcode: string | null };

/** The pantry items that these groceries add to or create, with their new quantities. */
export function itemsAfterStocking(
  pantry: PantryItem[],
  groceries: Stocked[],
): StockedItem[] {
  const held = new Map(pantry.map((item) => [combiningKey(item), item]));
  const changed = new Map<string, StockedItem>();

  for (const grocery of groceries) {
    const { name, canonicalKey, unit, barcode } = grocery;
    const key = combiningKey(grocery);
    const item = changed.get(key) ??
      held.get(key) ?? { name, canonicalKey, unit, qty: 0, barcode: null };
    changed.set(key, {
      ...item,
      qty: item.qty + convert(grocery, item.unit),
      barcode: barcode ?? item.barcode,
    });
  }
  return [...changed.values()];
}
