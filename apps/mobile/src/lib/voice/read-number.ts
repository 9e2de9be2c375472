import type { Word } from './word';

const scales = [10, 100, 1000];

/** The value of a run of number words, or null if they aren't one number. */
export function readNumber(run: Word[]): number | null {
  const words = run.filter((_, index) => !isIdleArticle(run, index));
  const point = words.findIndex((word) => word.role === 'point');
  if (point !== -1)
    return readDecimal(words.slice(0, point), words.slice(point + 1));
  const last = words.at(-1);
  if (last?.role === 'fraction')
    return readFraction(words.slice(0, -1), last.value);
  return readWhole(words);
}

/** The "a" of "a hundred" and "half a" adds nothing; that of "einundzwanzig" does. */
function isIdleArticle(run: Word[], index: number): boolean {
  if (run[index]?.role !== 'article') return false;
  const next = run[index + 1];
  return next ? next.value > 0 : run[index - 1]?.role === 'fraction';
}

function readDecimal(before: Word[], after: Word[]): number | null {
  const whole = before.length === 0 ? 0 : readWhole(before);
  const digits = after.map(valueOf);
  const decimals = digits.every((digit) => digit < 10)
    ? digits.join('')
    : readWhole(after);
  if (whole === null || !decimals) return null;
  const value = Number(`${whole}.${decimals}`);
  return Number.isNaN(value) ? null : value;
}

/** "Two and a half" adds, and "three quarters" multiplies. */
function readFraction(before: Word[], fraction: number): number | null {
  if (before.length === 0) return fraction;
  const whole = readWhole(before);
  if (whole === null) return null;
  if (before.at(-1)?.role === 'and') return whole + fraction;
  return whole * fraction < 1 ? whole * fraction : null;
}

function readWhole(words: Word[]): number | null {
  const terms: number[] = [];
  for (const [index, word] of words.entries()) {
    if (word.role === 'fraction' || word.role === 'point') return null;
    if (word.role === 'and') continue;
    const merged = merge(terms.at(-1), word, words[index - 1]);
    if (merged === null) terms.push(valueOf(word));
    else terms[terms.length - 1] = merged;
  }
  const isOneNumber =
    terms.length > 0 &&
    terms.every((term, index) => term < roomAfter(terms[index - 1]));
  return isOneNumber ? terms.reduce((sum, term) => sum + term) : null;
}

/** The term that a word forms with the term before it, if it forms one. */
function merge(
  term: number | undefined,
  word: Word,
  previous: Word | undefined,
): number | null {
  if (term === undefined) return null;
  const { role, value } = word;
  if (role === 'digits') {
    const isThousandsGroup =
      previous?.role === 'digits' && (value === 0 || value >= 100);
    return isThousandsGroup ? term * 1000 + value : null; // 1 500
  }
  if (scales.includes(value) && term < value) return term * value; // five hundred
  if (term >= 10 || value < 20 || value >= 100) return null;
  if (previous?.role === 'and') return term + value; // fünfundzwanzig
  return term * 100 + value; // seven fifty
}

/** 200 can be followed by anything under 100, 50 by anything under 10. */
function roomAfter(term: number | undefined): number {
  if (term === undefined) return Infinity;
  return Math.max(
    0,
    ...scales.filter((scale) => term >= scale && term % scale === 0),
  );
}

function valueOf(word: Word): number {
  return word.role === 'article' ? 1 : word.value;
}
