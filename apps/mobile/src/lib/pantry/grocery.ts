import {
  findIngredient,
  localize,
  type Ingredient,
  type Language,
  type Quantity,
} from '@lovage/content';
import { inUnit, kindOf, roundToNearest, sizeOf } from '../amounts/quantity';
import { nameKey } from '../locale/name-key';
import type { UnitSystem } from '../settings/settings';

/** Something in the pantry or on the shopping list. */
export interface Grocery extends Quantity {
  name: string;
  /** Null for a name that the catalog doesn't know. */
  canonicalKey: string | null;
}

export interface PantryItem extends Grocery {
  id: number;
  barcode: string | null;
  updatedAt: string;
}

/** What nearly every recipe starts with. */
export const basics = ['salt', 'black-pepper', 'olive-oil'];

/** Undefined too for a stored key that this release's catalog no longer has. */
export function ingredientOf({
  canonicalKey,
}: Pick<Grocery, 'canonicalKey'>): Ingredient | undefined {
  return canonicalKey === null ? undefined : findIngredient(canonicalKey);
}

/** A linked grocery follows the app's language, and any other stays as typed. */
export function groceryName(grocery: Grocery, language: Language): string {
  const ingredient = ingredientOf(grocery);
  return ingredient ? shelfName(ingredient, language) : grocery.name;
}

/** The catalog's name with a capital, for where it stands alone. */
export function shelfName(ingredient: Ingredient, language: Language): string {
  const { name } = localize(ingredient.text, language);
  return name.charAt(0).toLocaleUpperCase(language) + name.slice(1);
}

/** Equal for the same thing in the same kind of unit, whose quantities can be added. */
export function combiningKey(grocery: Grocery): string {
  return `${kindOf(grocery)} ${grocery.canonicalKey ?? nameKey(grocery.name)}`;
}

/** A usual pack of an ingredient, as a round figure in the user's units. */
export function packOf(
  ingredient: Ingredient,
  system: UnitSystem,
  language: Language,
): Grocery {
  const { canonicalKey, usualPack } = ingredient;
  return {
    name: shelfName(ingredient, language),
    canonicalKey,
    ...(system === 'metric' ? usualPack : imperialPack(usualPack)),
  };
}

function imperialPack(pack: Quantity): Quantity {
  if (kindOf(pack) === 'count') return pack;

  const unit = kindOf(pack) === 'volume' ? 'floz' : 'oz';
  const qty = Math.max(1, Math.round(inUnit(sizeOf(pack), unit)));
  return unit === 'oz' && qty >= 16
    ? { qty: roundToNearest(qty / 16, 0.5), unit: 'lb' }
    : { qty, unit };
}
