import { measuresNutrient } from './amounts';
import type { Entry } from './entries';
import { leadIn, partOfRowAbove } from './phrases';

const beforeName = /^(?:of|de|di) /;
const afterName = / (?:and|und|et|y|per \w+\.?)$/;

/** In "Contains 500 mg vitamin C and 10 mg zinc", each amount belongs to the words after it. */
export function attachLeadingAmounts(
  row: Entry[],
  lineHeight: number,
): Entry[] {
  const start = row.findIndex((entry, index) =>
    leadsWithAmount(entry, row[index + 1], lineHeight),
  );
  if (start < 0) return row;

  return row.flatMap((entry, index) => {
    if (index < start) return entry;
    const next = row[index + 1];
    if (!next) return [];
    return {
      ...entry,
      words: next.words.replace(beforeName, '').replace(afterName, ''),
      confidence: next.confidence,
      right: next.right,
    };
  });
}

function leadsWithAmount(
  { words, amounts }: Entry,
  next: Entry | undefined,
  lineHeight: number,
): boolean {
  const [amount, another] = amounts;
  if (!amount || another || !next || !measuresNutrient(amount)) return false;

  const isNameless =
    words.replace(leadIn, '').replace(partOfRowAbove, '') === '';
  return (
    isNameless &&
    /^\p{L}/u.test(next.words) &&
    next.left - amount.right < lineHeight
  );
}
