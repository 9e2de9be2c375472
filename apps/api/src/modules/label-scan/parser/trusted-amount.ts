import { measuresNutrient, valueOf, type DecimalMark } from './amounts';
import { isMisread } from './daily-values';
import type { Entry } from './entries';

const minDigitConfidence = 0.6;
/** A blurred name may be another nutrient's, or a serving size. */
const minNameConfidence = 0.85;

/** A row's first amount. A wrong one is worse than none, so any doubt leaves it to the user. */
export function trustedAmount(
  name: string,
  { amounts, confidence }: Entry,
  decimalMark: DecimalMark,
): { amount: number; unit: string } | undefined {
  if (confidence < minNameConfidence) return undefined;

  const printed = amounts.find(measuresNutrient);
  if (!printed || printed.confidence < minDigitConfidence) return undefined;

  const { unit } = printed;
  const amount = valueOf(printed, decimalMark);
  if (amount === null) return undefined;

  const next = amounts[amounts.indexOf(printed) + 1];
  const percentage = next?.unit === '%' ? valueOf(next, decimalMark) : null;
  return isMisread(name, amount, unit, percentage)
    ? undefined
    : { amount, unit };
}
