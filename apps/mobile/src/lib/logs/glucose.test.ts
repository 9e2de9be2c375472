import { expect, it } from 'vitest';
import { needsHelpLine, toShownGlucose, toStoredGlucose } from './glucose';

it.each([
  [5.5, 99],
  [1.1, 20],
  [33.3, 599.4],
])('stores %d mmol/L as %d mg/dL', (shown, stored) => {
  expect(toStoredGlucose(shown, 'mmol/L')).toBe(stored);
});

it('reads every tenth from 1.1 to 33.3 mmol/L back as it was typed', () => {
  const typed = Array.from({ length: 323 }, (_, step) => (11 + step) / 10);

  expect(
    typed.map((value) =>
      toShownGlucose(toStoredGlucose(value, 'mmol/L'), 'mmol/L'),
    ),
  ).toEqual(typed);
});

it.each([
  [69, true],
  [70, false],
  [299, false],
  [300, true],
])('adds the help line to %i mg/dL: %s', (value, isAdded) => {
  expect(needsHelpLine({ type: 'glucose', value })).toBe(isAdded);
});

it('adds no help line to another log', () => {
  expect(needsHelpLine({ type: 'water', value: 500 })).toBe(false);
});
