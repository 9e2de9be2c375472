import { languages } from '@lovage/content';
import { expect, it } from 'vitest';
import { parseTypedNumber, toTypedNumber } from './typed-number';

it.each(['1,5', '1.5', '1 1/2', '1½', '1 ½', '3/2', '１.５', ' 1.50 '])(
  'reads "%s" as one and a half',
  (text) => {
    expect(parseTypedNumber(text, 'en')).toBe(1.5);
  },
);

it.each([
  ['1,000', 'en', 1000],
  ['1.000', 'en', 1],
  ['1,000', 'de', 1],
  ['1.000', 'de', 1000],
])('reads "%s" in %s as %d', (text, language, value) => {
  expect(parseTypedNumber(text, language)).toBe(value);
});

it.each([
  ['0,164', 0.164],
  ['1 000', 1000],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['.5', 0.5],
  ['−2,5', -2.5],
])('reads "%s", which has one meaning, as %d', (text, value) => {
  expect(parseTypedNumber(text, 'en')).toBe(value);
});

it.each([
  '12abc',
  '',
  ' ',
  '-',
  '1e3',
  '0x10',
  '1/0',
  '1,2,3',
  '1 2',
  '1-2',
  '2²',
])('refuses "%s"', (text) => {
  expect(parseTypedNumber(text, 'en')).toBeNull();
});

it.each(languages)('reads back in %s what it wrote', (language) => {
  const values = [1.125, 1125, 0.0000001, -3.5];

  expect(
    values.map((value) =>
      parseTypedNumber(toTypedNumber(value, language), language),
    ),
  ).toEqual(values);
});
