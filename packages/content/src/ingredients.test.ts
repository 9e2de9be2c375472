import { describe, expect, it } from 'vitest';
import {
  findIngredient,
  getIngredient,
  ingredients,
  nutritionOf,
} from './ingredients';

describe('nutritionOf', () => {
  it.each([
    ['chicken-breast', 200, 'g', 240],
    ['chicken-breast', 1, 'kg', 1200],
    ['egg', 2, 'piece', 143],
    ['olive-oil', 1, 'tbsp', 118.95],
  ] as const)(
    'counts %s, %d %s, as %d kcal',
    (canonicalKey, qty, unit, kcal) => {
      expect(nutritionOf([{ canonicalKey, qty, unit }]).kcal).toBeCloseTo(kcal);
    },
  );

  it('leaves out the shells of mussels', () => {
    expect(
      nutritionOf([{ canonicalKey: 'mussels', qty: 1, unit: 'kg' }]).kcal,
    ).toBeCloseTo(258);
  });

  it('adds up every nutrient over the rows', () => {
    const total = nutritionOf([
      { canonicalKey: 'chicken-breast', qty: 100, unit: 'g' },
      { canonicalKey: 'spinach', qty: 100, unit: 'g' },
    ]);

    expect(total.kcal).toBeCloseTo(143);
    expect(total.protein_g).toBeCloseTo(25.36);
    expect(total.carbs_g).toBeCloseTo(3.63);
    expect(total.fat_g).toBeCloseTo(3.01);
    expect(total.fiber_g).toBeCloseTo(2.2);
  });
});

describe('an unknown key', () => {
  it('is not found', () => {
    expect(findIngredient('constructor')).toBeUndefined();
  });

  it('is an error where the key must be known', () => {
    expect(() => getIngredient('samphire')).toThrow(
      'Unknown ingredient "samphire"',
    );
  });
});

describe('English names', () => {
  function keysNamed(word: string) {
    return ingredients
      .filter(({ text }) => [text.en.name, ...text.en.synonyms].includes(word))
      .map((ingredient) => ingredient.canonicalKey);
  }

  it('gives a general word to every ingredient that it may mean', () => {
    expect(keysNamed('coriander')).toEqual(['cilantro', 'ground-coriander']);
  });

  it("gives no ingredient's own name to another", () => {
    const names = ingredients.map(({ text }) => text.en.name);

    expect(names.filter((name) => keysNamed(name).length > 1)).toEqual([]);
  });

  it.each(['soy sauce', 'milk', 'rice', 'flour', 'vinegar'])(
    'links "%s" to no other product',
    (word) => {
      expect(keysNamed(word)).toEqual([]);
    },
  );
});
