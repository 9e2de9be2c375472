import { getIngredient } from '@lovage/content';
import {
  amountText,
  nameAmount,
  type AmountStyle,
  type NamedAmount,
} from '../amounts/amount-text';
import { inUnit, isLess, sizeOf } from '../amounts/quantity';
import {
  roundAmount,
  type Amount,
  type Measuring,
} from '../amounts/round-amount';
import type { ScaledRow } from './scale';

export interface IngredientLine extends NamedAmount {
  id: string;
  canonicalKey: string;
  /** What the boost added to the amount. */
  added: string | null;
}

export function ingredientLines(
  rows: ScaledRow[],
  style: AmountStyle,
): IngredientLine[] {
  return rows.map((row) => {
    const ingredient = getIngredient(row.canonicalKey);
    const measuring = { system: style.system, ingredient };
    const amount = roundAmount(row, measuring);
    const added = addedByBoost(row, amount, measuring);

    return {
      id: row.id,
      canonicalKey: row.canonicalKey,
      ...nameAmount(amount, ingredient, style),
      added: added && amountText(added, ingredient, style),
    };
  });
}

/** The difference between the two amounts as shown, so that the figures on screen add up. */
function addedByBoost(
  { qtyBeforeBoost, unit }: ScaledRow,
  boosted: Amount,
  measuring: Measuring,
): Amount | null {
  const plain = roundAmount({ qty: qtyBeforeBoost, unit }, measuring);
  const gain = shownSize(boosted) - shownSize(plain);

  return isLess(0, gain)
    ? roundAmount({ qty: inUnit(gain, unit), unit }, measuring)
    : null;
}

function shownSize(amount: Amount): number {
  return typeof amount === 'string'
    ? 0
    : amount.reduce((sum, part) => sum + sizeOf(part), 0);
}
