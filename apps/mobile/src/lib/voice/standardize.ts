/** Lower case, with one form for letters that capitals or keyboards vary. */
export function standardize(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/i\u0307|ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/ş/g, 'ș')
    .replace(/ţ/g, 'ț')
    .replace(/ʼ/g, "'")
    .replace(/[๐-๙]/g, (digit) => String('๐๑๒๓๔๕๖๗๘๙'.indexOf(digit)));
}
