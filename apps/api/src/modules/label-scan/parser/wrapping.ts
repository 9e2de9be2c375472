import { bracketDepthAt, closesBracket, withoutBrackets } from './brackets';
import { hasAmount, type Entry } from './entries';
import { kindOf } from './kinds';
import { isList } from './lists';
import { toName } from './names';
import { blendName, nameEnding, partOfRowAbove } from './phrases';
import { mendSpelling } from './spelling';

/** In line heights. */
const maxJustifiedSpace = 2;

/** Joins the lines of each name that wraps. Its amount may stand beside any one of them. */
export function joinWrappedNames(column: Entry[]): Entry[] {
  return joinWhere(column, continuesName);
}

/** Joins the words of a justified paragraph, whose wide spaces look like gaps between columns. */
export function joinSpacedWords(row: Entry[], lineHeight: number): Entry[] {
  return joinWhere(
    row,
    (first, second) =>
      first.amounts.length + second.amounts.length === 0 &&
      second.left - first.right < maxJustifiedSpace * lineHeight,
  );
}

function joinWhere(
  entries: Entry[],
  belongTogether: (first: Entry, second: Entry) => boolean,
): Entry[] {
  const joined: Entry[] = [];
  for (const entry of entries) {
    const last = joined.at(-1);
    if (last && belongTogether(last, entry)) {
      last.words += ` ${entry.words}`;
      last.amounts = [...last.amounts, ...entry.amounts];
      last.right = entry.right;
    } else {
      joined.push({ ...entry });
    }
  }
  return joined;
}

function continuesName(above: Entry, line: Entry): boolean {
  if (hasAmount(above) && hasAmount(line)) return false;

  const isInBrackets = bracketDepthAt(above.words) > 0;
  if (line.words.startsWith('(') || (isInBrackets && closesBracket(line.words)))
    return true;
  if (!toName(above.words) || startsOwnRow(line)) return false;

  if (hasAmount(above) && isBlendMember(line, above)) return false;

  const endsOpen = /(?:[,&/-]|\b(?:and|of|from|with|as|equiv\.))$/.test(
    above.words,
  );
  const startsMidName =
    /^\p{Lu}/u.test(mendSpelling(above.words)) &&
    /^\p{Ll}{2}/u.test(mendSpelling(line.words));
  const fits =
    line.words === '' ||
    endsOpen ||
    startsMidName ||
    (isInBrackets && !hasAmount(line)) ||
    nameEnding.test(withoutBrackets(line.words));
  return fits && toName(`${above.words} ${line.words}`) !== undefined;
}

function isBlendMember(line: Entry, above: Entry): boolean {
  const lastWord = above.words.split(' ').at(-1) ?? '';
  return (
    isList(line.words) ||
    (blendName.test(lastWord) && !line.words.startsWith('of '))
  );
}

function startsOwnRow(line: Entry): boolean {
  return (
    partOfRowAbove.test(line.words) ||
    (hasAmount(line) && kindOf(toName(line.words) ?? '') !== 'ingredient')
  );
}
