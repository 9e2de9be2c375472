import { measuresNutrient } from './amounts';
import { bracketDepthAt, closesBracket, withoutBrackets } from './brackets';
import type { Entry } from './entries';
import { kindOf } from './kinds';
import { toName } from './names';
import { leadIn, nameEnding, partOfRowAbove } from './phrases';
import { mendSpelling } from './spelling';

export function hasAmount({ amounts }: Entry): boolean {
  return amounts.some(measuresNutrient);
}

/** Joins the lines of each name that wraps. Its amount may stand beside any one of them. */
export function joinWrappedNames(column: Entry[]): Entry[] {
  const joined: Entry[] = [];
  for (const line of column) {
    const above = joined.at(-1);
    if (above && continues(above, line)) {
      joined.splice(-1, 1, {
        ...above,
        words: `${above.words} ${line.words}`,
        amounts: [...above.amounts, ...line.amounts],
      });
    } else {
      joined.push(line);
    }
  }
  return joined;
}

function continues(above: Entry, line: Entry): boolean {
  if (hasAmount(above) && hasAmount(line)) return false;
  if (
    line.words.startsWith('(') ||
    (bracketDepthAt(above.words) > 0 && closesBracket(line.words))
  )
    return true;
  if (!toName(above.words) || partOfRowAbove.test(line.words)) return false;
  if (kindOf(toName(line.words) ?? '') !== 'ingredient' && hasAmount(line))
    return false;

  const endsOpen =
    /(?:[&/-]|\b(?:and|of|from|with|as))$/.test(above.words) ||
    (bracketDepthAt(above.words) > 0 && !hasAmount(line));
  const startsMidName =
    /^\p{Lu}/u.test(above.words) &&
    /^\p{Ll}{2}/u.test(mendSpelling(line.words));
  return (
    endsOpen || startsMidName || nameEnding.test(withoutBrackets(line.words))
  );
}

/** In "Each capsule contains 500 mg vitamin C and 10 mg zinc", each amount belongs to the words after it. */
export function attachLeadingAmounts(row: Entry[]): Entry[] {
  const first = row.findIndex((entry, index) =>
    leadsWithAmount(entry, row[index + 1]),
  );
  if (first < 0) return row;

  return row
    .map((entry, index) => {
      if (index < first) return entry;
      const words = entry.words
        .replace(/^(?:of|de|di) /, '')
        .replace(/ (?:and|und|et|y)$/, '');
      const previous = row[index - 1];
      return index === first || !previous
        ? []
        : {
            ...entry,
            words,
            amounts: previous.amounts,
            left: index === first + 1 ? previous.left : entry.left,
          };
    })
    .flat();
}

function leadsWithAmount(
  { words, amounts }: Entry,
  next: Entry | undefined,
): boolean {
  const [amount, another] = amounts;
  if (!amount || another || !next || !measuresNutrient(amount)) return false;

  const letterWidth =
    (amount.right - amount.left) / (amount.end - amount.start - 1);
  return (
    words.replace(leadIn, '').replace(partOfRowAbove, '') === '' &&
    next.left - amount.right < 3 * letterWidth
  );
}
