import { flagOf, type LabResult } from './lab-result';
import { groupIntoSeries, type Series } from './series';

type Trend = 'rising' | 'falling' | 'stable';

export interface LabPattern {
  trend: Trend;
  hasTooFewResults: boolean;
  latest: LabResult;
  lowest: LabResult;
  highest: LabResult;
  /** Each is held against its own range, since ranges differ between labs. */
  outOfRange: LabResult[];
}

export function analyzeLabs(results: LabResult[]): LabPattern[] {
  return groupIntoSeries(results).map((series) => ({
    trend: trendOf(series),
    hasTooFewResults: series.length < 3,
    latest: series[0],
    lowest: series.reduce((a, b) => (b.value < a.value ? b : a)),
    highest: series.reduce((a, b) => (b.value > a.value ? b : a)),
    outOfRange: series.filter((result) => flagOf(result) !== null),
  }));
}

function trendOf([third, second, first]: Series): Trend {
  if (!first || !second) return 'stable';
  if (first.value < second.value && second.value < third.value) return 'rising';
  if (first.value > second.value && second.value > third.value)
    return 'falling';
  return 'stable';
}
