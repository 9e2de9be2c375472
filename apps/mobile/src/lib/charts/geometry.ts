import type { Series } from './series';

/** The area inside the axes. As in SVG, y grows downward. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Point {
  x: number;
  y: number;
}

export interface ChartGeometry {
  valueTicks: { value: number; y: number }[];
  dayTicks: { daysAgo: number; x: number }[];
  points: Point[];
  pointRadius: number;
  /** An SVG path through the points, broken at each day without a value. */
  line: string;
  bars: (Point & { width: number; height: number; rx: number })[];
}

const mostSteps = 5;
const dayTickCount = 4;
const barShareOfDay = 0.6;

/** `alwaysShown` are values that the axis reaches whatever the series holds. */
export function layOutChart(
  series: Series,
  alwaysShown: number[],
  plot: Plot,
): ChartGeometry {
  const ticks = roundTicks([
    ...alwaysShown,
    ...series.filter((value) => value !== null),
  ]);
  const lowest = Math.min(...ticks);
  const span = Math.max(...ticks) - lowest;
  const dayWidth = (plot.right - plot.left) / series.length;
  const barWidth = dayWidth * barShareOfDay;

  const xOf = (index: number): number => plot.left + (index + 0.5) * dayWidth;
  const yOf = (value: number): number =>
    plot.bottom - ((value - lowest) / span) * (plot.bottom - plot.top);

  const days = series.map((value, index) =>
    value === null ? null : { x: xOf(index), y: yOf(value) },
  );
  const points = days.filter((point) => point !== null);

  return {
    valueTicks: ticks.map((value) => ({ value, y: yOf(value) })),
    dayTicks: labeledIndexes(series.length).map((index) => ({
      daysAgo: series.length - 1 - index,
      x: xOf(index),
    })),
    points,
    pointRadius: Math.min(4, 1.5 + dayWidth / 8),
    line: pathThrough(days),
    bars: points.map(({ x, y }) => ({
      x: x - barWidth / 2,
      y,
      width: barWidth,
      height: plot.bottom - y,
      rx: barWidth / 5,
    })),
  };
}

/** Two or more whole numbers that enclose the values, in steps such as 1, 20 or 500. */
function roundTicks(values: number[]): number[] {
  if (values.length === 0) return [];

  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  // A step is never tiny beside the values, or a small change would look like a leap.
  const leastStep = Math.max(1, highest / 20, (highest - lowest) / mostSteps);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const step =
    magnitude *
    ([1, 2, 5].find((factor) => factor * magnitude >= leastStep) ?? 10);

  const first = Math.floor(lowest / step);
  const steps = Math.max(1, Math.ceil(highest / step) - first);
  return Array.from(
    { length: steps + 1 },
    (_, index) => (first + index) * step,
  );
}

function labeledIndexes(dayCount: number): number[] {
  return Array.from({ length: dayTickCount }, (_, tick) =>
    Math.round((tick * (dayCount - 1)) / (dayTickCount - 1)),
  );
}

function pathThrough(days: (Point | null)[]): string {
  return days
    .map((point, index) =>
      point ? `${days[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : '',
    )
    .join('');
}
