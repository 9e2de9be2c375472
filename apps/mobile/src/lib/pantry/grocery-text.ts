import type { Unit } from '@lovage/content';
import {
  amountText,
  nameAfter,
  type AmountStyle,
} from '../amounts/amount-text';
import { roundToNearest, roundUp, type Round } from '../amounts/quantity';
import { roundAmount, type Amount } from '../amounts/round-amount';
import type { UnitSystem } from '../settings/settings';
import { ingredientOf, type Grocery } from './grocery';

/** Units that packs come in and recipes never show, with the step that each is shown in. */
const packUnitSteps: Record<UnitSystem, Partial<Record<Unit, number>>> = {
  metric: { kg: 0.001, l: 0.001 },
  imperial: { floz: 0.25 },
};

/** What is in the pantry, as an amount and the name that follows it: "1.5 kg", "chicken breast". */
export function heldText(grocery: Grocery, style: AmountStyle): GroceryText {
  return groceryText(grocery, style, roundToNearest);
}

/** What to buy. It rounds up, so that the amount shown is enough. */
export function toBuyText(grocery: Grocery, style: AmountStyle): GroceryText {
  return groceryText(grocery, style, roundUp);
}

type GroceryText = { amount: string; name: string };

function groceryText(
  grocery: Grocery,
  style: AmountStyle,
  round: Round,
): GroceryText {
  const ingredient = ingredientOf(grocery);
  const amount = roundGrocery(grocery, style.system, round);

  return {
    amount: amountText(amount, ingredient, style),
    name: ingredient
      ? nameAfter(amount, ingredient, style.language)
      : grocery.name,
  };
}

function roundGrocery(
  grocery: Grocery,
  system: UnitSystem,
  round: Round,
): Amount {
  const { qty, unit } = grocery;
  if (qty === 0) return [];

  const step = packUnitSteps[system][unit];
  if (step && qty >= 1) return [{ qty: round(qty, step), unit }];
  return roundAmount(grocery, {
    system,
    ingredient: ingredientOf(grocery),
    round,
  });
}
