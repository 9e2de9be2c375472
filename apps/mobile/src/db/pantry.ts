import { eq, isNull } from 'drizzle-orm';
import { inUnit, sizeOf } from '@/lib/amounts/quantity';
import {
  canCombine,
  type Grocery,
  type PantryItem,
} from '@/lib/pantry/grocery';
import type { Database } from './database';
import { pantryItems } from './schema';

export type Stocked = Grocery & { barcode?: string };

export function listPantry(db: Database): PantryItem[] {
  return db.select().from(pantryItems).all();
}

export function findPantryItem(
  db: Database,
  id: number,
): PantryItem | undefined {
  return db.select().from(pantryItems).where(eq(pantryItems.id, id)).get();
}

/** Adds to the item with the same kind of unit, or makes a new one. Returns its id and what it was before. */
export function stockPantry(
  db: Database,
  { name, canonicalKey, qty, unit, barcode }: Stocked,
): { id: number; before?: PantryItem } {
  const grocery = { name, canonicalKey, qty, unit };
  const before = db
    .select()
    .from(pantryItems)
    .where(
      canonicalKey === null
        ? isNull(pantryItems.canonicalKey)
        : eq(pantryItems.canonicalKey, canonicalKey),
    )
    .all()
    .find((item) => canCombine(item, grocery));

  if (!before) {
    return db
      .insert(pantryItems)
      .values({ ...grocery, barcode, updatedAt: new Date().toISOString() })
      .returning({ id: pantryItems.id })
      .get();
  }

  updatePantryItem(db, before.id, {
    qty: before.qty + inUnit(sizeOf(grocery), before.unit),
    barcode: barcode ?? before.barcode,
  });
  return { id: before.id, before };
}

export function updatePantryItem(
  db: Database,
  id: number,
  changes: Partial<PantryItem>,
): void {
  db.update(pantryItems)
    .set({ ...changes, updatedAt: new Date().toISOString() })
    .where(eq(pantryItems.id, id))
    .run();
}

export function deletePantryItem(db: Database, id: number): void {
  db.delete(pantryItems).where(eq(pantryItems.id, id)).run();
}

/** Puts an item back as it was, whether it was changed or deleted since. */
export function restorePantryItem(db: Database, item: PantryItem): void {
  db.insert(pantryItems)
    .values(item)
    .onConflictDoUpdate({ target: pantryItems.id, set: item })
    .run();
}
