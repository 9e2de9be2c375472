import { ingredients, languages } from '@lovage/content';
import { expect, it } from 'vitest';
import { shelfName } from './grocery';
import { ingredientsNamed, linkedKey } from './link-ingredient';

it.each([
  ['Eggs', 'egg'],
  [' egg ', 'egg'],
  ['courgette', 'zucchini'],
  ['chicken breasts', 'chicken-breast'],
  ['Eggplant', 'eggplant'],
  ['coconut milk', 'coconut-milk'],
])('links "%s" to %s', (text, key) => {
  expect(linkedKey(text, 'en')).toBe(key);
});

it.each(['brocoli', 'chicken', 'oil', 'dish soap', 'soy sauce', '', '🥚'])(
  'does not link "%s"',
  (text) => {
    expect(linkedKey(text, 'en')).toBeNull();
  },
);

it('knows what a general word may mean', () => {
  expect(
    ingredientsNamed('oil', 'en').map(({ canonicalKey }) => canonicalKey),
  ).toEqual(['olive-oil', 'coconut-oil', 'sesame-oil']);
});

it.each(languages)(
  'links every name that it suggests in %s back to its ingredient',
  (language) => {
    const sold = ingredients.filter((ingredient) => !ingredient.isOnTap);

    expect(
      sold.map((ingredient) =>
        linkedKey(shelfName(ingredient, language), language),
      ),
    ).toEqual(sold.map(({ canonicalKey }) => canonicalKey));
  },
);
