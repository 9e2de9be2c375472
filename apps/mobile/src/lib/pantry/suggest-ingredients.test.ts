import { expect, it } from 'vitest';
import { suggestIngredients } from './suggest-ingredients';

const suggested = (text) =>
  suggestIngredients(text, 'en').map(({ canonicalKey }) => canonicalKey);

it.each([
  ['egg', 'egg'],
  ['spin', 'spinach'],
  ['TOMATOES', 'tomato'],
  ['brocoli', 'broccoli'],
  ['zuchini', 'zucchini'],
  ['prawns', 'shrimp'],
  ['Acme organic coconut milk 400 ml', 'coconut-milk'],
  ['spring onion', 'scallion'],
])('suggests for "%s" %s first', (text, key) => {
  expect(suggested(text)[0]).toBe(key);
});

it.each([
  ['eggplant', 'egg'],
  ['coconut milk', 'coconut-oil'],
  ['water', 'water'],
])('never suggests for "%s" %s', (text, key) => {
  expect(suggested(text)).not.toContain(key);
});

it.each(['', '  ', 'dish soap'])('suggests nothing for "%s"', (text) => {
  expect(suggested(text)).toEqual([]);
});
