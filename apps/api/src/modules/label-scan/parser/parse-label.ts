import type { Nutrient } from '@lovage/shared';
import { median } from '../../../statistics';
import type { TextLine } from '../text-line';
import { decimalMarkOf, type DecimalMark } from './amounts';
import { placeCells } from './cells';
import {
  dropBarePercentages,
  dropPerHundredColumn,
  findColumns,
} from './columns';
import { hasAmount, toEntries, type Entry } from './entries';
import { kindOf } from './kinds';
import { attachLeadingAmounts } from './leading-amounts';
import { legibleLines } from './legible-lines';
import { isList, readBlendMembers, readIngredientLists } from './lists';
import { toName } from './names';
import { blendName } from './phrases';
import { findRows } from './rows';
import { trustedAmount } from './trusted-amount';
import { joinSpacedWords, joinWrappedNames } from './wrapping';

type Reading = Omit<Nutrient, 'kind'>;

/** Turns the lines on a label into its nutrients: the panel's rows, then the ingredient lists. */
export function parseLabel(allLines: TextLine[]): Nutrient[] {
  const lines = legibleLines(allLines);
  const lineHeight = median(lines.map(({ height }) => height));
  const entries = findRows(placeCells(lines, lineHeight), lineHeight)
    .map((row) => toEntries(row, lineHeight))
    .map((row) => attachLeadingAmounts(row, lineHeight))
    .flatMap((row) => joinSpacedWords(row, lineHeight));
  const perServing = dropPerHundredColumn(
    dropBarePercentages(entries, lineHeight),
    lineHeight,
  );
  const columns = findColumns(perServing, lineHeight);
  const decimalMark = decimalMarkOf(entries.flatMap(({ amounts }) => amounts));

  const panel = columns.flatMap((column) =>
    readPanel(joinWrappedNames(column), decimalMark),
  );
  const listed = columns.flatMap(readIngredientLists).map(withoutAmount);
  return withoutRepeats([...keepFirstLanguage(panel), ...listed]).map(
    (reading) => ({ ...reading, kind: kindOf(reading.name) }),
  );
}

function readPanel(column: Entry[], decimalMark: DecimalMark): Reading[] {
  return column.flatMap((entry, index) => {
    const name = toName(entry.words);
    if (!name) return [];

    if (!hasAmount(entry)) {
      return isRowWithoutAmount(name, column, index) ? withoutAmount(name) : [];
    }

    const amount = trustedAmount(name, entry, decimalMark);
    const row = amount ? { name, ...amount } : withoutAmount(name);
    const below = column.slice(index + 1);
    const isBlend = blendName.test(name) || isList(below[0]?.words ?? '');
    return isBlend ? [row, ...readBlendMembers(below).map(withoutAmount)] : row;
  });
}

/** A row that prints only a percentage, or whose amount could not be read. */
function isRowWithoutAmount(
  name: string,
  column: Entry[],
  index: number,
): boolean {
  if (isList(name)) return false;

  const around = column.slice(Math.max(0, index - 1), index + 2);
  const rowsWithNumbers = around.filter(
    ({ amounts }) => amounts.length > 0,
  ).length;
  return rowsWithNumbers >= (kindOf(name) === 'ingredient' ? 2 : 1);
}

function withoutAmount(name: string): Reading {
  return {
    name: name.replace(/^[\d.,]+% | [\d.,]+ ?%$/, ''),
    amount: null,
    unit: null,
  };
}

/** A bilingual panel prints most names twice, as "Niacin / Niacina". This keeps the first of each. */
function keepFirstLanguage(rows: Reading[]): Reading[] {
  const measured = rows.filter(({ amount }) => amount !== null);
  const doubled = measured.filter(({ name }) => name.includes('/')).length;
  if (doubled < 2 || doubled < measured.length / 3) return rows;
  return rows.map((row) => ({ ...row, name: row.name.replace(/\s*\/.*/, '') }));
}

/** A name without an amount adds nothing to the same name with one. */
function withoutRepeats(readings: Reading[]): Reading[] {
  const measuredNames = new Set(
    readings
      .filter(({ amount }) => amount !== null)
      .map(({ name }) => name.toLowerCase()),
  );
  const distinct = new Map<string, Reading>();
  for (const reading of readings) {
    const name = reading.name.toLowerCase();
    if (reading.amount === null && measuredNames.has(name)) continue;
    distinct.set(`${name} ${reading.amount} ${reading.unit}`, reading);
  }
  return [...distinct.values()];
}
