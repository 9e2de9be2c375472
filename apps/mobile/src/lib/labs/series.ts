import { nameKey } from '../locale/name-key';
import { cached } from '../cached';
import type { LabResult } from './lab-result';

/** The results of one test in one unit, latest first. */
export type Series = [LabResult, ...LabResult[]];

const mostOffered = 6;

/** The series with the most recent result comes first. */
export function groupIntoSeries(results: LabResult[]): Series[] {
  const keyOf = cached(nameKey);
  const seriesByKey = new Map<string, Series>();

  for (const result of [...results].sort(latestFirst)) {
    const key = `${keyOf(result.test)}\n${keyOf(result.unit)}`;
    const series = seriesByKey.get(key);
    if (series) series.push(result);
    else seriesByKey.set(key, [result]);
  }
  return [...seriesByKey.values()];
}

/** The latest result of each earlier test whose name holds what is typed so far. */
export function earlierTests(results: LabResult[], typed: string): LabResult[] {
  const part = nameKey(typed);

  return groupIntoSeries(results)
    .map(([latest]) => latest)
    .filter(({ test }) => nameKey(test).includes(part))
    .slice(0, mostOffered);
}

function latestFirst(a: LabResult, b: LabResult): number {
  if (a.date === b.date) return b.id - a.id;
  return a.date < b.date ? 1 : -1;
}
