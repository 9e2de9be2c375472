import { eq, sql } from 'drizzle-orm';
import type { PantryItem } from '@/lib/pantry/grocery';
import { itemsAfterStocking, type Stocked } from '@/lib/pantry/stocking';
import type { Database } from './database';
import { pantryItems } from './schema';

/** The items that stocking touched, each with what it was before unless it is new. */
export type Stocking = { id: number; before: PantryItem | undefined }[];

export function listPantry(db: Database): PantryItem[] {
  return db.select().from(pantryItems).all();
}

export function findPantryItem(
  db: Database,
  id: number,
): PantryItem | undefined {
  return db.select().from(pantryItems).where(eq(pantryItems.id, id)).get();
}

/** Adds each grocery to the item with the same kind of unit, or makes a new one. */
export function stockPantry(db: Database, ...groceries: Stocked[]): Stocking {
  const pantry = listPantry(db);
  const updatedAt = new Date().toISOString();
  const rows = itemsAfterStocking(pantry, groceries).map((item) => ({
    ...item,
    updatedAt,
  }));
  if (rows.length === 0) return [];

  return db
    .insert(pantryItems)
    .values(rows)
    .onConflictDoUpdate({
      target: pantryItems.id,
      set: {
        qty: sql`excluded.qty`,
        barcode: sql`excluded.barcode`,
        updatedAt,
      },
    })
    .returning({ id: pantryItems.id })
    .all()
    .map(({ id }) => ({ id, before: pantry.find((item) => item.id === id) }));
}

export function undoStocking(db: Database, stocking: Stocking): void {
  for (const { id, before } of stocking) {
    if (before) restorePantryItem(db, before);
    else deletePantryItem(db, id);
  }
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
