import type { Language } from '@lovage/content';
import { formatsFor } from './formats';

const fraction = /^(?:(\d+) +)?(\d+) ?[/⁄] ?(\d+)$/;
const decimal = /^(\d+[.,]?\d*|[.,]\d+)$/;
const grouped =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads "1,5", "1.5", "1 1/2", "1½" and "１.５" alike. Null for anything that isn't one number. */
export function parseTypedNumber(
  text: string,
  language: Language,
): number | null {
  // The space keeps "1½" from becoming "11⁄2", and "2²" from becoming "22".
  const plain = text
    .replace(/\p{No}/gu, ' $&')
    .normalize('NFKC')
    .trim();
  const isNegative = /^[-−]/.test(plain);
  const value = parseUnsigned(
    isNegative ? plain.slice(1).trim() : plain,
    language,
  );

  if (!Number.isFinite(value)) return null;
  return isNegative ? -value : value;
}

/** A stored number as the text of a field, such that it reads back the same. */
export function toTypedNumber(value: number, language: Language): string {
  // String() would write a tiny number as 1e-7.
  const digits =
    Math.abs(value) < 1e-6 ? formatsFor('en').number(value, 20) : String(value);
  return digits.replace('.', decimalMark(language));
}

function parseUnsigned(text: string, language: Language): number {
  const [, whole = 0, numerator, denominator] = fraction.exec(text) ?? [];
  if (numerator) return Number(whole) + Number(numerator) / Number(denominator);

  // "1,000" could be either, so the language's decimal mark decides.
  const isDecimal = decimal.test(text);
  const [, digits, groupMark, decimals = 0] = grouped.exec(text) ?? [];
  if (digits && !(isDecimal && groupMark === decimalMark(language))) {
    return Number(`${digits.replace(/\D/g, '')}.${decimals}`);
  }

  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}

function decimalMark(language: Language): string {
  return formatsFor(language).number(1.5).charAt(1);
}
