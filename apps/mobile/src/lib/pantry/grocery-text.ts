import type { Unit } from '@lovage/content';
import {
  nameAmount,
  type AmountStyle,
  type NamedAmount,
} from '../amounts/amount-text';
import { roundToNearest, roundUp, type Round } from '../amounts/quantity';
import { finestStep, roundAmount, type Amount } from '../amounts/round-amount';
import type { UnitSystem } from '../settings/settings';
import { ingredientOf, type Grocery } from './grocery';

/** Units that packs come in and recipes never show. */
const packUnits: Record<UnitSystem, Unit[]> = {
  metric: ['kg', 'l'],
  imperial: ['floz'],
};

export function heldText(grocery: Grocery, style: AmountStyle): NamedAmount {
  return groceryText(grocery, style, roundToNearest);
}

/** What to buy. It rounds up, so that the amount shown is enough. */
export function toBuyText(grocery: Grocery, style: AmountStyle): NamedAmount {
  return groceryText(grocery, style, roundUp);
}

function groceryText(
  grocery: Grocery,
  style: AmountStyle,
  round: Round,
): NamedAmount {
  return nameAmount(
    roundGrocery(grocery, style.system, round),
    ingredientOf(grocery) ?? grocery.name,
    style,
  );
}

function roundGrocery(
  grocery: Grocery,
  system: UnitSystem,
  round: Round,
): Amount {
  const { qty, unit } = grocery;
  if (qty === 0) return [];

  if (packUnits[system].includes(unit) && qty >= 1)
    return [{ qty: round(qty, finestStep(unit)), unit }];
  return roundAmount(grocery, {
    system,
    ingredient: ingredientOf(grocery),
    round,
  });
}
