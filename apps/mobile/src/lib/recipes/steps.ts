import { localize, type Recipe } from '@lovage/content';
import type { AmountStyle } from '../amounts/amount-text';
import { ingredientLines, type IngredientLine } from './ingredient-lines';
import type { ScaledRow } from './scale';

export interface Step {
  /** From 1. */
  number: number;
  text: string;
  /** The ingredients that this step adds, scaled and boosted. */
  lines: IngredientLine[];
  timerSec: number | undefined;
}

export function stepsOf(
  recipe: Recipe,
  rows: ScaledRow[],
  style: AmountStyle,
): Step[] {
  const lines = ingredientLines(rows, style);

  return localize(recipe.steps, style.language).map((text, index) => {
    const { rowIds = [], timerSec } = recipe.stepDetails[index] ?? {};
    return {
      number: index + 1,
      // A temperature stays on one line.
      text: text.replaceAll(' °', '\u00a0°'),
      lines: rowIds.flatMap((id) => lines.filter((line) => line.id === id)),
      timerSec,
    };
  });
}
