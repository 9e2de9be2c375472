import { measuresNutrient } from './amounts';
import type { Amount, Entry } from './entries';
import { toName } from './names';

type Span = Pick<Entry, 'left' | 'right'>;

/** In line heights. */
const maxIndent = 2.5;
const lineSpacing = { least: 0.3, most: 2 };

/** Stacks entries into runs of lines that stand under one another, each in reading order. */
export function findColumns(entries: Entry[], lineHeight: number): Entry[][] {
  const columns: Entry[][] = [];
  for (const entry of entries.toSorted((a, b) => a.level - b.level)) {
    const column = columns.find((lines) =>
      isUnder(entry, lines.at(-1), lineHeight),
    );
    if (column) column.push(entry);
    else columns.push([entry]);
  }
  return columns;
}

function isUnder(
  entry: Entry,
  above: Entry | undefined,
  lineHeight: number,
): boolean {
  if (!above) return false;
  const drop = (entry.level - above.level) / lineHeight;
  if (drop <= lineSpacing.least || drop >= lineSpacing.most) return false;

  const indent = (entry.left - above.left) / lineHeight;
  if (Math.abs(indent) < maxIndent) return true;
  if (above.amounts.length > 0) return false;

  // A name that reaches into the column of amounts pushes its own amount down a line.
  if (entry.words === '') return indent > 0 && entry.left < above.right;

  const rightIndent = (above.right - entry.right) / lineHeight;
  const isCentered = Math.abs(indent - rightIndent) < 1;
  return isCentered && entry.amounts.length === 0;
}

/** Where a table gives amounts both per serving and per 100 g, this drops those per 100 g. */
export function dropPerHundredColumn(
  entries: Entry[],
  lineHeight: number,
): Entry[] {
  const hasTwoColumns = entries.some(
    ({ amounts }) => amounts.filter(measuresNutrient).length > 1,
  );
  const header = entries.find(isPerHundredHeader);
  const heading = header?.amounts.find(isHundred);
  if (!hasTwoColumns || !header || !heading) return entries;

  return entries.map((entry) => {
    const [nearest, other] = entry.amounts
      .filter(measuresNutrient)
      .sort((a, b) => gapBetween(a, heading) - gapBetween(b, heading));
    const isPerHundred =
      nearest &&
      entry.level > header.level &&
      (other || gapBetween(nearest, heading) < lineHeight);
    return isPerHundred
      ? {
          ...entry,
          amounts: entry.amounts.filter((amount) => amount !== nearest),
        }
      : entry;
  });
}

/** A bare number under a heading such as "% NRV" is a percentage, whatever unit its row names. */
export function dropBarePercentages(
  entries: Entry[],
  lineHeight: number,
): Entry[] {
  const headings = entries
    .filter(({ words }) => /(?<![\d ] |\d)% ?\p{L}{0,4}\W*$/u.test(words))
    .map(({ right }) => ({ left: right - 1.5 * lineHeight, right }));
  const isPercentage = (amount: Amount): boolean =>
    amount.isBare &&
    headings.some((heading) => gapBetween(amount, heading) <= 0);
  return entries.map((entry) => ({
    ...entry,
    amounts: entry.amounts.filter((amount) => !isPercentage(amount)),
  }));
}

function gapBetween(a: Span, b: Span): number {
  return Math.max(a.left - b.right, b.left - a.right);
}

function isPerHundredHeader({ words, amounts }: Entry): boolean {
  const saysPer = /^$|\b(?:per|pro|je|pour|par|por|na|w)$/i.test(words);
  const headsColumns = amounts.length > 1 && !toName(words);
  return (saysPer || headsColumns) && amounts.some(isHundred);
}

function isHundred({ digits, unit }: Amount): boolean {
  return /^1[0o]{2}$/i.test(digits) && (unit === 'g' || unit === 'ml');
}
