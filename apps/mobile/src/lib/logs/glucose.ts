import type { Range } from '../forms/field-rules';
import type { GlucoseUnit } from '../settings/settings';
import type { NewEntry } from './entry';

interface GlucoseScale {
  mgPerDl: number;
  decimals: number;
  range: Range;
}

/** Readings are stored in mg/dL. */
export const glucoseScales: Record<GlucoseUnit, GlucoseScale> = {
  'mg/dL': { mgPerDl: 1, decimals: 0, range: { min: 20, max: 600 } },
  'mmol/L': { mgPerDl: 18, decimals: 1, range: { min: 1.1, max: 33.3 } },
};

export function toStoredGlucose(shown: number, unit: GlucoseUnit): number {
  const stored = Number((shown * glucoseScales[unit].mgPerDl).toFixed(1));
  // 1.1 mmol/L is how a meter shows 20 mg/dL, though it converts to 19.8.
  return Math.max(stored, glucoseScales['mg/dL'].range.min);
}

export function inGlucoseUnit(stored: number, unit: GlucoseUnit): number {
  return stored / glucoseScales[unit].mgPerDl;
}

/** Rounded as a meter shows it. */
export function toShownGlucose(stored: number, unit: GlucoseUnit): number {
  return Number(
    inGlucoseUnit(stored, unit).toFixed(glucoseScales[unit].decimals),
  );
}

export function needsHelpLine({
  type,
  value,
}: Pick<NewEntry, 'type' | 'value'>): boolean {
  return type === 'glucose' && value !== null && (value < 70 || value >= 300);
}
