import type { Nutrient } from '@lovage/shared';
import { median } from '../../../statistics';
import type { TextLine } from '../text-line';
import {
  decimalMarkOf,
  measuresNutrient,
  valueOf,
  type DecimalMark,
} from './amounts';
import { placeCells } from './cells';
import {
  dropBarePercentages,
  dropPerHundredColumn,
  findColumns,
} from './columns';
import { isMisread } from './daily-values';
import { hasAmount, toEntries, type Entry } from './entries';
import { kindOf } from './kinds';
import { attachLeadingAmounts } from './leading-amounts';
import { legibleLines } from './legible-lines';
import { isList, readBlendMembers, readIngredientLists } from './lists';
import { keepFirstLanguage, toName } from './names';
import { blendName } from './phrases';
import { findRows } from './rows';
import { joinSpacedWords, joinWrappedNames } from './wrapping';

type Reading = Omit<Nutrient, 'kind'>;

const minDigitConfidence = 0.6;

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

    const below = column.slice(index + 1);
    if (hasAmount(entry)) {
      const isBlend = blendName.test(name) || isList(below[0]?.words ?? '');
      const members = isBlend ? readBlendMembers(below) : [];
      return [
        readAmount(name, entry, decimalMark),
        ...members.map(withoutAmount),
      ];
    }
    return isRowWithoutAmount(name, column, index) ? [withoutAmount(name)] : [];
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

/** A wrong amount is worse than none, so any doubt leaves it for the user to fill in. */
function readAmount(
  name: string,
  { amounts }: Entry,
  decimalMark: DecimalMark,
): Reading {
  const printed = amounts.find(measuresNutrient);
  const amount = printed ? valueOf(printed, decimalMark) : null;
  if (!printed || amount === null || printed.confidence < minDigitConfidence)
    return withoutAmount(name);

  const next = amounts[amounts.indexOf(printed) + 1];
  const percentage = next?.unit === '%' ? valueOf(next, decimalMark) : null;
  if (isMisread(name, amount, printed.unit, percentage))
    return withoutAmount(name);

  return { name, amount, unit: printed.unit };
}

function withoutAmount(name: string): Reading {
  return {
    name: name.replace(/^[\d.,]+% | [\d.,]+ ?%$/, ''),
    amount: null,
    unit: null,
  };
}

/** A name without an amount adds nothing to the same name with one. */
function withoutRepeats(readings: Reading[]): Reading[] {
  return readings.filter((reading) => {
    const namesakes = readings.filter(
      ({ name }) => name.toLowerCase() === reading.name.toLowerCase(),
    );
    if (
      reading.amount === null &&
      namesakes.some(({ amount }) => amount !== null)
    )
      return false;
    return (
      reading ===
      namesakes.find(
        ({ amount, unit }) =>
          amount === reading.amount && unit === reading.unit,
      )
    );
  });
}
