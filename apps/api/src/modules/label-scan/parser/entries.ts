import { textOf, type Glyph } from '../text-line';
import {
  findAmounts,
  hasNutrientAmount,
  measuresNutrient,
  type PrintedAmount,
} from './amounts';
import { bracketDepthAt, closesBracket, withoutBrackets } from './brackets';
import type { Cell } from './cells';
import { confidenceOf } from './legible-lines';

export interface Amount extends PrintedAmount {
  left: number;
  right: number;
  /** The confidence of its least certain digit. */
  confidence: number;
}

/** Words, and the amounts and percentages that follow them. A two-column panel has two on a row. */
export interface Entry {
  words: string;
  /** How surely the words were read. */
  confidence: number;
  amounts: Amount[];
  left: number;
  right: number;
  level: number;
}

type RowGlyph = Glyph & { level: number };

/** Stands between cells that are too far apart to be one phrase. */
const columnBreak = '\t';
const maxWordGap = 0.4;
/** Such as "(1,000 IU)" or "(67% DV)". */
const noteAfterAmount = /^ ?\([^)\t]*\)/;
/** Such as "Mix with 250 ml" or "Packed with 500 mg". */
const sentenceBeforeAmount = /\b(?:with|in|into|of|mit|avec|dans|con) ?$/i;

export function hasAmount({ amounts }: Entry): boolean {
  return amounts.some(measuresNutrient);
}

export function toEntries(row: Cell[], lineHeight: number): Entry[] {
  const glyphs = joinCells(row, lineHeight);
  const text = textOf(glyphs);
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
    position =
      printed.end +
      (noteAfterAmount.exec(text.slice(printed.end))?.[0].length ?? 0);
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

/** False for numbers in a sentence or a name: "Alpha GPC 50%", "Turmeric (475 mg curcuminoids)". */
function standsAlone(
  { start, end, unit }: PrintedAmount,
  text: string,
): boolean {
  const before = text.slice(0, start).split(columnBreak).at(-1) ?? '';
  const [after = ''] = text.slice(end).split(columnBreak);
  if (sentenceBeforeAmount.test(before)) return false;

  const fillsBrackets = before.endsWith('(') && /^\)(?:$|[,.;*])/.test(after);
  if (fillsBrackets)
    return bracketDepthAt(before) === 1 && bracketsItsAmounts(text);

  if (bracketDepthAt(before) > 0 || closesBracket(after)) return false;
  return unit !== '%' || !/\p{L}/u.test(before) || hasNutrientAmount(before);
}

/** True for "Zinc (10 mg)", but not for "Zinc 10 mg (0.01 g)" or a list with other items. */
function bracketsItsAmounts(row: string): boolean {
  return !hasNutrientAmount(withoutBrackets(row)) && !/\p{L},/u.test(row);
}

/** Splits at column breaks, and keeps the parts that hold a word. */
function toPhrases(glyphs: RowGlyph[]): Entry[] {
  const text = textOf(glyphs);
  return [...text.matchAll(/[^\s*†‡·•.][^\t]*[^\s(]/g)]
    .filter(([words]) => /\p{L}{2}|\b[BDKQ]\d/u.test(words))
    .map(({ 0: words, index }) =>
      toPhrase(glyphs.slice(index, index + words.length)),
    );
}

function toPhrase(glyphs: RowGlyph[]): Entry {
  return {
    words: textOf(glyphs),
    confidence: confidenceOf(glyphs),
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
