/** Matches any of the patterns as whole words. `\b` knows only ASCII letters. */
export function wholeWords(patterns: string[]): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${patterns.join('|')})(?!\\p{L})`, 'iu');
}

/** A pattern for every word that starts with the stem. */
export function stem(start: string): string {
  return `${start}\\p{L}*`;
}
