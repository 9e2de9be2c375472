import type { Nutrient } from '@lovage/shared';
import { distance } from 'fastest-levenshtein';
import { withoutBrackets } from '../src/modules/label-scan/parser/brackets';

export interface LabelScore {
  right: Nutrient[];
  missed: Nutrient[];
  /** Returned amounts that match no expected row. */
  wrong: Nutrient[];
}

/** Compares the rows that have an amount. Each returned row can match one expected row. */
export function scoreLabel(
  expected: Nutrient[],
  returned: Nutrient[],
): LabelScore {
  const score: LabelScore = {
    right: [],
    missed: [],
    wrong: returned.filter(({ amount }) => amount !== null),
  };
  for (const row of expected.filter(({ amount }) => amount !== null)) {
    const index = score.wrong.findIndex((candidate) =>
      isSameRow(row, candidate),
    );
    if (index < 0) score.missed.push(row);
    else score.right.push(...score.wrong.splice(index, 1));
  }
  return score;
}

function isSameRow(expected: Nutrient, returned: Nutrient): boolean {
  const name = plainName(expected);
  return (
    expected.amount === returned.amount &&
    plainUnit(expected) === plainUnit(returned) &&
    name.replace(/\D/g, '') === plainName(returned).replace(/\D/g, '') &&
    distance(name, plainName(returned)) <= name.length / 10
  );
}

function plainName({ name }: Nutrient): string {
  return withoutBrackets(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

function plainUnit({ unit }: Nutrient): string | undefined {
  return unit?.toLowerCase().replace(/micrograms?|[µμ]g/, 'mcg');
}
