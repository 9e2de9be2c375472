import { getIngredient } from '@lovage/content';
import { expect, it } from 'vitest';
import { createI18n } from '@/i18n/create-i18n';
import { unitWords } from '@/i18n/kitchen-phrases';
import { groceryOfLine, readTypedLine } from './typed-line';

const spinachOf = (line) =>
  groceryOfLine(line, getIngredient('spinach'), 'metric', 'en');

it.each([
  ['6 eggs', 'en', { name: 'eggs', qty: 6 }],
  ['2 LB ground beef', 'en', { name: 'ground beef', qty: 2, unit: 'lb' }],
  ['spinach 250g', 'en', { name: 'spinach', qty: 250, unit: 'g' }],
  ['2 lemons', 'en', { name: 'lemons', qty: 2 }],
  ['1,5 Liter Kefir', 'de', { name: 'Kefir', qty: 1.5, unit: 'l' }],
  ['卵６個', 'ja', { name: '卵', qty: 6, unit: 'piece' }],
  ['garlic', 'en', { name: 'garlic' }],
])('reads "%s"', (text, language, line) => {
  expect(
    readTypedLine(text, language, unitWords(createI18n(language).t)),
  ).toEqual(line);
});

it.each([
  [{}, { qty: 250, unit: 'g' }],
  [{ qty: 2 }, { qty: 2, unit: 'piece' }],
  [{ qty: 400 }, { qty: 400, unit: 'g' }],
])('takes %j of spinach for %j', (line, quantity) => {
  expect(spinachOf(line)).toMatchObject(quantity);
});

it.each([-2, 0, 500])('offers no %d kg', (qty) => {
  expect(spinachOf({ qty, unit: 'kg' })).toBeNull();
});
