/** Pads a barcode to 14 digits, which makes its EAN-8, UPC-A and EAN-13 spellings equal. */
export function toGtin(code: string): string | undefined {
  return /^\d{8,14}$/.test(code) ? code.padStart(14, '0') : undefined;
}

/**
 * The GTINs under which a product may be filed, the exact one first. Eight digits can be an EAN-8
 * or a UPC-E, and a catalog may hold either a UPC-E or the UPC-A that it abbreviates.
 */
export function spellingsOf(gtin: string): string[] {
  const other = fitsEightDigits(gtin)
    ? expandUpcE(gtin.slice(-8))
    : abbreviateToUpcE(gtin);
  return other ? [gtin, other] : [gtin];
}

function fitsEightDigits(gtin: string): boolean {
  return gtin.startsWith('000000');
}

function expandUpcE(upcE: string): string | undefined {
  const gtin = `00${restoreZeros(upcE)}${upcE.slice(7)}`;
  const isUpcE =
    /^[01]/.test(upcE) && hasValidCheckDigit(gtin) && !fitsEightDigits(gtin);
  return isUpcE ? gtin : undefined;
}

/** UPC-E drops a run of zeros from a UPC-A, and its seventh digit says where they were. */
function restoreZeros(upcE: string): string {
  const marker = Number(upcE[6]);
  if (marker <= 2) return `${upcE.slice(0, 3)}${marker}0000${upcE.slice(3, 6)}`;
  if (marker <= 4)
    return `${upcE.slice(0, marker + 1)}00000${upcE.slice(marker + 1, 6)}`;
  return `${upcE.slice(0, 6)}0000${marker}`;
}

function abbreviateToUpcE(gtin: string): string | undefined {
  const upcA = gtin.slice(2);
  const upcE = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.slice(3, 4)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.slice(10, 11)}4`,
    `${upcA.slice(0, 6)}${upcA.slice(10, 11)}`,
  ]
    .map((digits) => digits + upcA.slice(11))
    .find((candidate) => expandUpcE(candidate) === gtin);
  return upcE && toGtin(upcE);
}

function hasValidCheckDigit(gtin: string): boolean {
  const sum = [...gtin].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
    0,
  );
  return sum % 10 === 0;
}
