import type { TFunction } from 'i18next';
import type { LabResult } from '@/lib/labs/lab-result';
import type { Formats } from '@/lib/locale/formats';

/** A result is shown as it was typed, however small. */
const maxDecimals = 12;

export function valueText(
  formats: Formats,
  { value, unit }: LabResult,
): string {
  return `${formats.number(value, maxDecimals)} ${unit}`.trim();
}

export function rangeText(
  t: TFunction,
  formats: Formats,
  { refLow, refHigh }: LabResult,
): string | null {
  const low = refLow === null ? null : formats.number(refLow, maxDecimals);
  const high = refHigh === null ? null : formats.number(refHigh, maxDecimals);

  if (low && high) return t('labs.range.between', { low, high });
  if (low) return t('labs.range.from', { low });
  if (high) return t('labs.range.upTo', { high });
  return null;
}
