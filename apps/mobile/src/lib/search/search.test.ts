import { expect, it } from 'vitest';
import { indexNames } from './name-index';
import { search } from './search';

function find(query, texts) {
  return search(
    indexNames(
      texts,
      texts.map((text) => ({ text, items: [text], weight: 0 })),
    ),
    query,
  );
}

it.each([
  ['hahnchen', 'Hähnchenbrust'],
  ['HÄHNCHEN', 'Hähnchenbrust'],
  ['haehnchen', 'Hähnchenbrust'],
  ['brust', 'Hähnchenbrust'],
  ['losos', 'łosoś'],
  ['dau phu', 'đậu phụ'],
  ['ispanak', 'ıspanak'],
  ['ISPANAK', 'ıspanak'],
  ['LİMON', 'limon'],
  ['oeuf', 'œufs'],
  ['さーもん', 'サーモン'],
  ['ｻｰﾓﾝ', 'サーモン'],
  ['ไก่', 'อกไก่'],
  [' salmon,  (lemon ', 'Lemon and dill salmon'],
])('finds with "%s" the name %s', (query, name) => {
  expect(find(query, [name, 'tofu'])).toEqual([name]);
});

it.each([
  ['かき', 'かぎ'],
  ['ข้าว', 'ขาว'],
])('keeps %s apart from %s, since their marks count', (query, name) => {
  expect(find(query, [name])).toEqual([]);
});

it('lets typed accents choose between words', () => {
  expect(find('bò', ['bơ', 'thịt bò'])).toEqual(['thịt bò']);
});

it('needs every word to match', () => {
  expect(find('lemon salmon', ['lemon chicken', 'salmon with lemon'])).toEqual([
    'salmon with lemon',
  ]);
});

it('ranks a whole word above the start of one, and that above the middle', () => {
  expect(find('egg', ['veggies', 'eggplant', 'fried egg'])).toEqual([
    'fried egg',
    'eggplant',
    'veggies',
  ]);
});

it.each(['brocoli', 'broccolli', 'brocxoli', 'borccoli'])(
  'forgives the one typo in "%s"',
  (query) => {
    expect(find(query, ['broccoli'])).toEqual(['broccoli']);
  },
);

it('forgives no second typo', () => {
  expect(find('brokoly', ['broccoli'])).toEqual([]);
});

it('forgives no typo under five letters', () => {
  expect(find('beaf', ['beef'])).toEqual([]);
});

it('forgives no typo when something matches exactly', () => {
  expect(find('batter', ['butter', 'batter'])).toEqual(['batter']);
});
