import { expect, it } from 'vitest';
import { analyzeLabs } from './analyze';
import { earlierTests } from './series';

/** One glucose result a day, each with its own changes. */
function results(...changes) {
  return changes.map((change, index) => ({
    id: index + 1,
    test: 'Glucose',
    value: 90,
    unit: 'mg/dL',
    refLow: null,
    refHigh: null,
    date: `2027-01-0${index + 1}`,
    ...change,
  }));
}

function valued(...values) {
  return results(...values.map((value) => ({ value })));
}

it.each([
  [[90, 95, 102], 'rising'],
  [[120, 80, 90, 95, 102], 'rising'],
  [[-3, -2, 0], 'rising'],
  [[102, 95, 90], 'falling'],
  [[80, 90, 102, 95, 90], 'falling'],
  [[90, 95, 95], 'stable'],
  [[90, 90, 90], 'stable'],
  [[90, 95, 102, 100], 'stable'],
  [[90, 300], 'stable'],
])('calls %j %s', (values, trend) => {
  expect(analyzeLabs(valued(...values))).toMatchObject([{ trend }]);
});

it.each([
  [[90], true],
  [[90, 95], true],
  [[90, 95, 91], false],
])(
  'says of %j that there are too few results: %s',
  (values, hasTooFewResults) => {
    expect(analyzeLabs(valued(...values))).toMatchObject([
      { hasTooFewResults },
    ]);
  },
);

it('follows the result dates, not the order of entry', () => {
  const entered = results(
    { value: 102, date: '2026-12-01' },
    { value: 95, date: '2026-06-01' },
    { value: 90, date: '2026-01-01' },
  );

  expect(analyzeLabs(entered)).toMatchObject([{ trend: 'rising' }]);
});

it('follows the order of entry within one day', () => {
  const sameDay = valued(90, 95, 102).map((result) => ({
    ...result,
    date: '2027-01-07',
  }));

  expect(analyzeLabs(sameDay)).toMatchObject([{ trend: 'rising' }]);
});

it('finds the latest, lowest and highest value', () => {
  expect(analyzeLabs(valued(90, 250, 60, 95))).toMatchObject([
    { latest: { value: 95 }, lowest: { value: 60 }, highest: { value: 250 } },
  ]);
});

it.each([
  [{ test: 'Glucose' }, { test: ' GLUCOSE ' }],
  [{ test: 'İnsülin' }, { test: 'insülin' }],
  [{ test: 'Eiweiß' }, { test: 'EIWEISS' }],
  [{ test: 'HbA1c' }, { test: 'ＨｂＡ１ｃ' }],
  [{ unit: 'mg/dL' }, { unit: 'mg/dl' }],
])('puts %j and %j in one series', (first, second) => {
  expect(analyzeLabs(results(first, second))).toHaveLength(1);
});

it.each([
  [{ unit: 'mg/dL' }, { unit: 'mmol/L' }],
  [{ unit: 'mg/L' }, { unit: 'µg/L' }],
  [{ test: 'Vitamin B1' }, { test: 'Vitamin B12' }],
])('keeps %j and %j in separate series', (first, second) => {
  expect(analyzeLabs(results(first, second))).toHaveLength(2);
});

it('holds each result against its own range', () => {
  const [pattern] = analyzeLabs(
    results({ value: 102, refHigh: 99 }, { value: 105, refHigh: 110 }),
  );

  expect(pattern.outOfRange).toMatchObject([{ value: 102 }]);
});

it('offers an earlier test once, with its latest range', () => {
  const offered = earlierTests(
    results({ refHigh: 110 }, { test: 'glucose', refHigh: 99 }),
    '',
  );

  expect(offered).toMatchObject([{ test: 'glucose', refHigh: 99 }]);
});

it('offers only the earlier tests that hold what is typed', () => {
  const offered = earlierTests(
    results({ test: 'Ferritin' }, { test: 'Fasting glucose' }),
    'GLU',
  );

  expect(offered).toMatchObject([{ test: 'Fasting glucose' }]);
});
