import { units, type Language, type Unit } from '@lovage/content';
import type { Product } from '@lovage/shared';
import * as z from 'zod/mini';
import type { FieldRules } from '../forms/field-rules';
import { toTypedNumber } from '../locale/typed-number';
import type { UnitSystem } from '../settings/settings';
import { groceryName, ingredientOf, packOf, type Grocery } from './grocery';
import { linkedKey } from './link-ingredient';

export interface TypedGrocery {
  name: string;
  qty: string;
  unit: Unit;
}

const longestGroceryName = 80;

/** Around 100 kg or liters, past which a figure is a slip of the finger. */
export const mostByUnit: Record<Unit, number> = {
  g: 100_000,
  kg: 100,
  oz: 3500,
  lb: 220,
  ml: 100_000,
  l: 100,
  tsp: 20_000,
  tbsp: 7000,
  cup: 400,
  floz: 3500,
  piece: 1000,
};

export const unitsBySystem: Record<UnitSystem, Unit[]> = {
  metric: ['piece', 'g', 'kg', 'ml', 'l', 'tbsp', 'tsp'],
  imperial: ['piece', 'oz', 'lb', 'floz', 'cup', 'tbsp', 'tsp'],
};

/** `least` is 0 in the pantry, where something can be used up. */
export function grocerySchema(
  rules: FieldRules,
  language: Language,
  least: number,
): z.ZodMiniType<Grocery, TypedGrocery> {
  const [first, ...others] = units;
  const shapeFor = (unit: Unit): GroceryShape => ({
    name: rules.text(longestGroceryName),
    qty: rules.number({ min: least, max: mostByUnit[unit] }),
    unit: z.literal(unit),
  });

  return z.pipe(
    z.discriminatedUnion('unit', [
      z.object(shapeFor(first)),
      ...others.map((unit) => z.object(shapeFor(unit))),
    ]),
    z.transform((values) => ({
      ...values,
      canonicalKey: linkedKey(values.name, language),
    })),
  );
}

type GroceryShape = {
  name: z.ZodMiniType<string, string>;
  qty: z.ZodMiniType<number, string>;
  unit: z.ZodMiniLiteral<Unit>;
};

const draftSchema = z.object({
  name: z.exactOptional(z.string()),
  qty: z.exactOptional(z.string()),
  unit: z.exactOptional(z.enum(units)),
  barcode: z.exactOptional(z.string().check(z.regex(/^\d{6,14}$/))),
});

type Draft = z.infer<typeof draftSchema>;

/** What a link fills the form with, for the user to confirm. */
export function readDraft(params: unknown): Draft {
  return draftSchema.safeParse(params).data ?? {};
}

export function draftOf(
  { name, quantity, unit }: Product,
  barcode: string,
  language: Language,
): Draft {
  return quantity && unit
    ? { name, barcode, qty: toTypedNumber(quantity, language), unit }
    : { name, barcode };
}

/** What one usually buys of something with this name. */
export function usualAmount(
  name: string,
  system: UnitSystem,
  language: Language,
): Omit<TypedGrocery, 'name'> {
  const ingredient = ingredientOf({ canonicalKey: linkedKey(name, language) });
  if (!ingredient) return { qty: '1', unit: 'piece' };

  const { qty, unit } = packOf(ingredient, system, language);
  return { qty: toTypedNumber(qty, language), unit };
}

export function toTypedGrocery(
  grocery: Grocery,
  language: Language,
): TypedGrocery {
  return {
    name: groceryName(grocery, language),
    qty: toTypedNumber(shortened(grocery.qty), language),
    unit: grocery.unit,
  };
}

/** The form shows 1.559 lb for 1.55907…, and saving that figure must not change the amount. */
export function keepExactQuantity(edited: Grocery, stored: Grocery): Grocery {
  const isUntouched =
    edited.unit === stored.unit && edited.qty === shortened(stored.qty);
  return isUntouched ? { ...edited, qty: stored.qty } : edited;
}

function shortened(qty: number): number {
  return Number(qty.toFixed(3));
}
