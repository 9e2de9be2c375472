const fewestLetters = 5;

/** Matches the start of a word that is one slip away: a letter wrong, extra, missing or swapped. */
export function typoPattern(word: string): RegExp | null {
  if (word.replace(/\P{L}/gu, '').length < fewestLetters) return null;

  const slips = Array.from({ length: word.length }, (_, at) => {
    const before = word.slice(0, at);
    return [
      `${before}.?${word.slice(at + 1)}`,
      `${before}.${word.slice(at)}`,
      `${before}${word.charAt(at + 1)}${word.charAt(at)}${word.slice(at + 2)}`,
    ];
  });

  // A tidied word holds only letters and digits, so nothing needs escaping.
  return new RegExp(` (?:${slips.flat().join('|')})`);
}
