import { unitFacts } from '@lovage/content';
import type { Range } from '../forms/field-rules';

/** What one entry can hold, in ml. */
export const waterRange: Range = { min: 50, max: 2000 };

export const glassMl = 250;

export function toFluidOunces(ml: number): number {
  return ml / unitFacts.floz.size;
}
