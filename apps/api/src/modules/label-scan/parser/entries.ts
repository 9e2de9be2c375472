import type { Glyph } from '../text-line';
import { findAmounts, measuresNutrient, type PrintedAmount } from './amounts';
import { bracketDepthAt } from './brackets';
import type { Cell } from './rows';

export interface Amount extends PrintedAmount {
  left: number;
  right: number;
  /** The confidence of its least certain digit. */
  confidence: number;
}

/** Words, and the amounts and percentages that follow them. A two-column panel has two on a row. */
export interface Entry {
  words: string;
  amounts: Amount[];
  left: number;
  right: number;
  level: number;
}

type RowGlyph = Glyph & { level: number };

/** Stands between cells that are too far apart to be one phrase. */
const columnBreak = '\t';
const maxWordGap = 0.4;

export function toEntries(row: Cell[], lineHeight: number): Entry[] {
  const glyphs = joinCells(row, lineHeight);
  const text = glyphs.map(({ character }) => character).join('');
  const entries: Entry[] = [];
  let position = 0;

  for (const printed of findAmounts(text).filter((amount) =>
    standsAlone(amount, text),
  )) {
    entries.push(...toPhrases(glyphs.slice(position, printed.start)));
    const amountGlyphs = glyphs.slice(printed.start, printed.end);
    if (entries.length === 0)
      entries.push({ ...toPhrase(amountGlyphs), words: '' });
    entries.at(-1)?.amounts.push(toAmount(printed, amountGlyphs));
    position = printed.end;
  }
  return [...entries, ...toPhrases(glyphs.slice(position))];
}

function joinCells(row: Cell[], lineHeight: number): RowGlyph[] {
  return row.flatMap(({ glyphs, left, level }, index) => {
    const previous = row[index - 1];
    const placed = glyphs.map((glyph) => ({ ...glyph, level }));
    if (!previous) return placed;

    const character =
      left - previous.right > maxWordGap * lineHeight ? columnBreak : ' ';
    return [{ character, x: left, confidence: 1, level }, ...placed];
  });
}

/** False for numbers that belong to a name: "Alpha GPC 50%", "Turmeric (475 mg curcuminoids)". */
function standsAlone(amount: PrintedAmount, text: string): boolean {
  const cellStart = text.lastIndexOf(columnBreak, amount.start) + 1;
  const before = text.slice(cellStart, amount.start);
  if (!/\p{L}/u.test(before)) return true;
  if (bracketDepthAt(before) > 0) return false;
  return amount.unit !== '%' || findAmounts(before).some(measuresNutrient);
}

/** Splits at column breaks, and keeps the parts that hold a word. */
function toPhrases(glyphs: RowGlyph[]): Entry[] {
  const text = glyphs.map(({ character }) => character).join('');
  return [...text.matchAll(/[^\s*†‡·•.][^\t]*/g)]
    .filter(([words]) => /\p{L}{2}|\b[BDKQ]\d/u.test(words))
    .map(({ 0: words, index }) =>
      toPhrase(glyphs.slice(index, index + words.trimEnd().length)),
    );
}

function toPhrase(glyphs: RowGlyph[]): Entry {
  return {
    words: glyphs.map(({ character }) => character).join(''),
    amounts: [],
    left: glyphs[0]?.x ?? 0,
    right: glyphs.at(-1)?.x ?? 0,
    level: glyphs[0]?.level ?? 0,
  };
}

function toAmount(printed: PrintedAmount, glyphs: RowGlyph[]): Amount {
  const { left, right } = toPhrase(glyphs);
  // A zero always competes with the letter O, which says nothing about the number.
  const digits = glyphs
    .slice(0, printed.digits.length)
    .filter(({ character }) => /[1-9]/.test(character));
  return {
    ...printed,
    left,
    right,
    confidence: Math.min(1, ...digits.map(({ confidence }) => confidence)),
  };
}
