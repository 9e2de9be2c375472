import { eq, inArray } from 'drizzle-orm';
import { isLess, sizeOf } from '@/lib/amounts/quantity';
import { aisleOf } from '@/lib/pantry/by-aisle';
import { combiningKey, type Grocery } from '@/lib/pantry/grocery';
import {
  alreadyListedFor,
  groceriesForPlan,
  groceryFor,
  type ShoppingItem,
} from '@/lib/shopping/shopping-list';
import type { Needs } from '@/lib/pantry/stock';
import { shiftDay, type Day } from '@/lib/time/days';
import type { Database } from './database';
import { listPantry, stockPantry, type Stocking } from './pantry';
import { listSlots } from './plan';
import { shoppingItems } from './schema';

type Source = ShoppingItem['source'];

export function listShopping(db: Database): ShoppingItem[] {
  return db.select().from(shoppingItems).all();
}

/** The plan's own items follow the plan, so only manual ones can be edited. */
export function findManualItem(
  db: Database,
  id: number,
): ShoppingItem | undefined {
  return itemsFrom(db, 'manual').find((item) => item.id === id);
}

/** Replaces the plan's items and keeps manual ones. A tick survives unless the amount grew. */
export function buildShoppingList(db: Database, monday: Day): void {
  const slots = listSlots(db, monday, shiftDay(monday, 6));
  const wanted = groceriesForPlan(slots, [
    ...alreadyListedFor(slots, itemsFrom(db, 'manual')),
    ...listPantry(db),
  ]);
  const leftOver = new Map(
    itemsFrom(db, 'plan').map((item) => [item.canonicalKey, item]),
  );
  const added: Grocery[] = [];

  for (const grocery of wanted) {
    const listed = leftOver.get(grocery.canonicalKey);
    leftOver.delete(grocery.canonicalKey);

    if (!listed) added.push(grocery);
    else if (sizeOf(listed) !== sizeOf(grocery))
      changeAmount(db, listed, grocery);
  }

  insertItems(db, added, 'plan');
  deleteShoppingItems(db, [...leftOver.values()]);
}

export function addManualItem(db: Database, grocery: Grocery): void {
  insertItems(db, [grocery], 'manual');
}

/** Two recipes' shortfalls add up on one manual item, and asking twice for one recipe doubles nothing. */
export function addMissing(
  db: Database,
  recipeId: string,
  shortfall: Needs,
): void {
  const manual = new Map(
    itemsFrom(db, 'manual').map((item) => [combiningKey(item), item]),
  );

  for (const [canonicalKey, size] of shortfall) {
    const grocery = groceryFor(canonicalKey, size);
    const listed = manual.get(combiningKey(grocery));
    const missingByRecipe = { ...listed?.missingByRecipe, [recipeId]: size };
    if (!listed) {
      insertItems(db, [{ ...grocery, missingByRecipe }], 'manual');
      continue;
    }

    const total = Object.values(missingByRecipe).reduce(
      (sum, each) => sum + each,
    );
    updateItem(db, listed.id, { missingByRecipe });
    if (isLess(sizeOf(listed), total))
      changeAmount(db, listed, groceryFor(canonicalKey, total));
  }
}

/** An item that becomes something else forgets what recipes asked of it. */
export function editManualItem(
  db: Database,
  item: ShoppingItem,
  grocery: Grocery,
): void {
  const isSameThing = combiningKey(item) === combiningKey(grocery);
  updateItem(db, item.id, {
    ...grocery,
    aisle: aisleOf(grocery),
    missingByRecipe: isSameThing ? item.missingByRecipe : {},
  });
}

export function checkShoppingItem(
  db: Database,
  id: number,
  checked: boolean,
): void {
  updateItem(db, id, { checked });
}

export function deleteShoppingItems(db: Database, items: ShoppingItem[]): void {
  const ids = items.map((item) => item.id);
  db.delete(shoppingItems).where(inArray(shoppingItems.id, ids)).run();
}

export function restoreShoppingItems(
  db: Database,
  items: ShoppingItem[],
): void {
  if (items.length > 0) db.insert(shoppingItems).values(items).run();
}

/** Moves the rows that it deletes, so a second tap finds nothing to move. */
export function moveCheckedToPantry(db: Database): {
  moved: ShoppingItem[];
  stocking: Stocking;
} {
  const moved = db
    .delete(shoppingItems)
    .where(eq(shoppingItems.checked, true))
    .returning()
    .all();
  return { moved, stocking: stockPantry(db, ...moved) };
}

function itemsFrom(db: Database, source: Source): ShoppingItem[] {
  return db
    .select()
    .from(shoppingItems)
    .where(eq(shoppingItems.source, source))
    .all();
}

function insertItems(
  db: Database,
  groceries: (Grocery & Partial<ShoppingItem>)[],
  source: Source,
): void {
  if (groceries.length === 0) return;
  db.insert(shoppingItems)
    .values(
      groceries.map((grocery) => ({
        ...grocery,
        aisle: aisleOf(grocery),
        source,
      })),
    )
    .run();
}

function changeAmount(
  db: Database,
  item: ShoppingItem,
  { qty, unit }: Grocery,
): void {
  const hasGrown = isLess(sizeOf(item), sizeOf({ qty, unit }));
  updateItem(db, item.id, { qty, unit, checked: item.checked && !hasGrown });
}

function updateItem(
  db: Database,
  id: number,
  changes: Partial<ShoppingItem>,
): void {
  db.update(shoppingItems).set(changes).where(eq(shoppingItems.id, id)).run();
}
