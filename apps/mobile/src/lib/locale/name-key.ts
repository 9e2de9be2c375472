/** Equal for two spellings of one name that differ only in case, width or spaces. */
export function nameKey(name: string): string {
  // In upper case ß meets SS. Turkish writes the capital of i with a dot.
  return name
    .normalize('NFKC')
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .replace(/İ/g, 'I');
}
