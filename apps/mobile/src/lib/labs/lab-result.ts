import type { Range } from '../forms/field-rules';
import type { Day } from '../time/days';

export interface LabResult {
  id: number;
  test: string;
  value: number;
  /** Empty for a test without one, such as pH. */
  unit: string;
  refLow: number | null;
  refHigh: number | null;
  date: Day;
}

export type LabValues = Omit<LabResult, 'id'>;

export type RangeFlag = 'above' | 'below';

export const labValueRange: Range = { min: -1e9, max: 1e9 };

export function flagOf({
  value,
  refLow,
  refHigh,
}: LabValues): RangeFlag | null {
  if (refHigh !== null && value > refHigh) return 'above';
  if (refLow !== null && value < refLow) return 'below';
  return null;
}

export function hasOrderedRange({
  refLow,
  refHigh,
}: Pick<LabResult, 'refLow' | 'refHigh'>): boolean {
  return refLow === null || refHigh === null || refLow <= refHigh;
}
