/**
 * Reads a number as packs print it in any country. A mark before exactly three digits groups
 * thousands ("5,000", "5.000", "5 000") unless the number starts with zero ("0,164"). Any other
 * point or comma is a decimal mark. Gives NaN for what is no number.
 */
export function parsePrintedNumber(text: string): number {
  const [, thousands = '', rest = ''] =
    /^([1-9]\d{0,2}(?:[., ]\d{3})+(?!\d))?(.*)$/.exec(text) ?? [];
  return Number(thousands.replace(/\D/g, '') + rest.replace(',', '.'));
}

/** For units so large that "1.250" can only be one and a quarter. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
