import { expect, it } from 'vitest';
import { layOutChart } from './geometry';

const plot = { left: 0, right: 100, top: 0, bottom: 100 };

it('breaks the line at a gap instead of dropping it to zero', () => {
  const { line } = layOutChart([5, 10, null, 0, 5], [0, 10], plot);

  expect(line).toBe('M10 50L30 0M70 100L90 50');
});

it('marks a lone value, which no line reaches', () => {
  const { points } = layOutChart([null, null, 5, null, null], [0, 10], plot);

  expect(points).toEqual([{ x: 50, y: 50 }]);
});

it('stands each bar on the axis, centered on its day', () => {
  const { bars } = layOutChart([null, 500], [0, 2000], plot);

  expect(bars).toMatchObject([{ x: 60, width: 30, y: 75, height: 25 }]);
});

it.each([
  [
    [1250, 2330],
    [0, 2000],
    [0, 500, 1000, 1500, 2000, 2500],
  ],
  [[3], [0, 10], [0, 2, 4, 6, 8, 10]],
  [[86, 103], [], [80, 90, 100, 110]],
  [[4.8, 5.5], [], [4, 5, 6]],
  [[100], [], [100, 105]],
  [[null], [], []],
])('encloses %j and %j in the ticks %j', (series, alwaysShown, ticks) => {
  const { valueTicks } = layOutChart(series, alwaysShown, plot);

  expect(valueTicks.map(({ value }) => value)).toEqual(ticks);
});

it.each([
  [7, [6, 4, 2, 0]],
  [90, [89, 59, 30, 0]],
])('labels the first and last of %i days, and two between', (days, labeled) => {
  const { dayTicks } = layOutChart(Array(days).fill(1), [], plot);

  expect(dayTicks.map(({ daysAgo }) => daysAgo)).toEqual(labeled);
});
