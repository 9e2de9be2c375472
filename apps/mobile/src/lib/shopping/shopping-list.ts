import {
  findRecipe,
  getIngredient,
  type Aisle,
  type Ingredient,
  type Quantity,
} from '@lovage/content';
import { inUnit, isLess, kindOf, roundUp } from '../amounts/quantity';
import type { Grocery } from '../pantry/grocery';
import { needsOf, stockOf, subtractStock } from '../pantry/stock';
import type { PlanSlot } from '../plan/plan-slot';
import { scaleRecipe } from '../recipes/scale';

export interface ShoppingItem extends Grocery {
  id: number;
  aisle: Aisle;
  checked: boolean;
  source: 'plan' | 'manual';
  /** How much each recipe's "Add missing" asked for, in grams, milliliters or pieces. */
  missingByRecipe: Record<string, number>;
}

type Slot = Omit<PlanSlot, 'id' | 'date' | 'meal'>;

/** Sums the meals exactly, subtracts the pantry once, and only then rounds up. */
export function groceriesForPlan(slots: Slot[], pantry: Grocery[]): Grocery[] {
  const rows = slots.flatMap((slot) => {
    const recipe = findRecipe(slot.recipeId);
    return recipe && !slot.takenFromPantry ? scaleRecipe(recipe, slot) : [];
  });

  const toBuy = subtractStock(needsOf(rows), stockOf(pantry));
  return [...toBuy].map(([canonicalKey, size]) =>
    groceryFor(canonicalKey, size),
  );
}

/** What "Add missing" has already put on the list for these meals' recipes. */
export function alreadyListedFor(
  slots: Slot[],
  items: ShoppingItem[],
): Grocery[] {
  const recipeIds = [
    ...new Set(
      slots
        .filter((slot) => !slot.takenFromPantry)
        .map((slot) => slot.recipeId),
    ),
  ];

  return items.map((item) => {
    const size = recipeIds.reduce(
      (sum, id) => sum + (item.missingByRecipe[id] ?? 0),
      0,
    );
    return { ...item, qty: Math.min(item.qty, inUnit(size, item.unit)) };
  });
}

export function groceryFor(canonicalKey: string, size: number): Grocery {
  const ingredient = getIngredient(canonicalKey);
  return {
    name: ingredient.text.en.name,
    canonicalKey,
    ...quantityToBuy(ingredient, size),
  };
}

/** What the pantry has of an item in a kind of unit that couldn't be subtracted. */
export function heldInOtherUnits(item: Grocery, pantry: Grocery[]): Grocery[] {
  return pantry.filter(
    (held) =>
      held.canonicalKey === item.canonicalKey &&
      held.qty > 0 &&
      kindOf(held) !== kindOf(item),
  );
}

function quantityToBuy(
  { measuredBy, isLiquid }: Ingredient,
  size: number,
): Quantity {
  if (measuredBy === 'count') return { qty: roundUp(size, 1), unit: 'piece' };
  if (measuredBy === 'mass') return { qty: roundUp(size, 1), unit: 'g' };

  const tablespoons = inUnit(size, 'tbsp');
  if (isLiquid && tablespoons > 4) return { qty: roundUp(size, 1), unit: 'ml' };

  const unit = isLess(tablespoons, 1) ? 'tsp' : 'tbsp';
  return { qty: roundUp(inUnit(size, unit), 0.25), unit };
}
