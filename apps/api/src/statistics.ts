export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / values.length;
}

/** The value that `share` of the values do not exceed, or NaN if there are none. */
export function percentile(values: number[], share: number): number {
  return (
    values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1] ??
    NaN
  );
}

export function median(values: number[]): number {
  return percentile(values, 0.5);
}
