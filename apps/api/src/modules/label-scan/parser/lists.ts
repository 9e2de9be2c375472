import { splitOutsideBrackets, withoutBrackets } from './brackets';
import type { Entry } from './entries';
import { toName } from './names';
import { afterIngredients, ingredientsHeading, isBoilerplate } from './phrases';
import { hasAmount } from './wrapping';

/** A comma, or a point after a whole word, which is a misread comma or the end of a sentence. */
const separator = /(?<!\d),|,(?!\d)|[;:·•]|(?<=\p{L}{4}|\))\./gu;
const minorIngredients =
  /contains (?:less than |<)? ?\d ?%(?: \S*\s?less)?(?: ?of)?/i;

/** The names in a column's "Other ingredients:" paragraphs. */
export function readIngredientLists(column: Entry[]): string[] {
  const lines = column.map(({ words }) => words);
  return lines.flatMap((line, index) => {
    const heading = ingredientsHeading.exec(line);
    if (!heading) return [];

    const rest = takeUntil(
      column.slice(index + 1),
      (entry) => hasAmount(entry) || ingredientsHeading.test(entry.words),
    );
    const paragraph = [
      line.slice(heading.index + heading[0].length),
      ...rest.map(({ words }) => words),
    ];
    const [list = ''] = joinLines(firstSentence(paragraph)).split(
      afterIngredients,
    );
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

  const isParagraph = lines.some((line) => withoutBrackets(line).includes(','));
  return isParagraph
    ? splitList(joinLines(lines))
    : lines.flatMap((line) => toName(line) ?? []);
}

/** A line's last comma is often read as a point, so the list goes on if the next line is a list too. */
function firstSentence(lines: string[]): string[] {
  return takeUntil(
    lines,
    (line, index) =>
      Boolean(lines[index - 1]?.endsWith('.')) &&
      (!line.includes(',') || isBoilerplate(line)),
  );
}

function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/(?<=\p{Ll})-\n(?=\p{Ll})/gu, '')
    .replaceAll('-\n', '-')
    .replaceAll('\n', ' ');
}

function splitList(text: string): string[] {
  const items = splitOutsideBrackets(text, separator).filter((item) =>
    item.trim(),
  );
  const last = splitOutsideBrackets(
    items.pop() ?? '',
    /(?<!natural|mono-?) (?:and|und|et|y) /gi,
  );
  return [...items, ...last].flatMap(
    (item) => toName(item.replace(/^\s*and /i, '')) ?? [],
  );
}

function takeUntil<Item>(
  items: Item[],
  stops: (item: Item, index: number) => boolean,
): Item[] {
  const end = items.findIndex(stops);
  return end < 0 ? items : items.slice(0, end);
}
