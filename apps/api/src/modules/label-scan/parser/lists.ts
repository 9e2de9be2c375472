import { splitOutsideBrackets, withoutBrackets } from './brackets';
import { hasAmount, type Entry } from './entries';
import { toName } from './names';
import {
  afterIngredients,
  ingredientsHeading,
  isBoilerplate,
  nameEnding,
} from './phrases';

/** A comma, or a point after a whole word, which is a misread comma or the end of a sentence. */
const separator = /(?<!\d),|,(?!\d)|[;·•]|(?<=\p{L}{4}|\))\./gu;
/** A last "and", or an additive's purpose, as in "thickener: pectin". */
const beforeName = /^\s*and |^[^(]*:/i;
const minorIngredients =
  /contains (?:less than |<)? ?\d ?%(?: \S*\s?less)?(?: ?of)?/i;

/** The names in a column's "Other ingredients:" paragraphs. */
export function readIngredientLists(column: Entry[]): string[] {
  return column.flatMap((first, index) => {
    if (!ingredientsHeading.test(first.words)) return [];

    const rest = takeUntil(column.slice(index + 1), (line, offset) =>
      startsParagraph(line, column[index + offset] ?? first),
    );
    const afterHeading = first.words
      .split(ingredientsHeading)
      .slice(1)
      .join(',');
    const [list = ''] = joinLines([
      afterHeading,
      ...rest.map(({ words }) => words),
    ]).split(afterIngredients);
    return splitList(list.replace(minorIngredients, ','));
  });
}

/** The members of a blend, printed under it as a paragraph or one to a line. */
export function readBlendMembers(below: Entry[]): string[] {
  const lines = takeUntil(
    below,
    (entry) =>
      hasAmount(entry) ||
      ingredientsHeading.test(entry.words) ||
      isBoilerplate(withoutBrackets(entry.words)),
  ).map(({ words }) => words);

  const isParagraph = lines.some(isList);
  return isParagraph
    ? splitList(joinLines(lines))
    : lines.flatMap((line) => toName(line) ?? []);
}

export function isList(line: string): boolean {
  return /\D,/.test(withoutBrackets(line));
}

function startsParagraph(line: Entry, above: Entry): boolean {
  if (hasAmount(line) || ingredientsHeading.test(line.words)) return true;

  // A line's last comma is often read as a point, so a line that is plainly more of the list goes on.
  const isMoreOfList =
    /^\p{Ll}|,.*,/u.test(line.words) && !isBoilerplate(line.words);
  return above.words.endsWith('.') && !isMoreOfList;
}

function joinLines(lines: string[]): string {
  return lines.reduce(appendLine, '');
}

function appendLine(text: string, line: string): string {
  if (text.endsWith('-'))
    return (/^\p{Ll}/u.test(line) ? text.slice(0, -1) : text) + line;

  // The comma after a bracket at the end of a line is often too faint to be read.
  const lostComma =
    text.endsWith(')') &&
    /^\p{Lu}/u.test(line) &&
    !nameEnding.test(line.replace(/ .*/, ''));
  return `${text}${lostComma ? ',' : ''} ${line}`;
}

function splitList(text: string): string[] {
  const items = splitOutsideBrackets(text, separator).filter((item) =>
    item.trim(),
  );
  const last = splitOutsideBrackets(
    items.pop() ?? '',
    /(?<!natural|mono-?) (?:and|&|und|et|y) /gi,
  );
  return [...items, ...last].flatMap(
    (item) => toName(item.replace(beforeName, '')) ?? [],
  );
}

function takeUntil<Item>(
  items: Item[],
  stops: (item: Item, index: number) => boolean,
): Item[] {
  const end = items.findIndex(stops);
  return end < 0 ? items : items.slice(0, end);
}
