import { describe, expect, it } from 'vitest';
import { frittata, groceriesOf, grocery } from '../../../test/support/kitchen';
import { bestPurchase, matchPantry, rankByPantry } from './match';
import { stockOf } from './stock';

function frittataWith(leftOut, ...added) {
  return matchPantry(
    frittata,
    stockOf([...groceriesOf(frittata, leftOut), ...added]),
  );
}

function dish(id, ...ingredients) {
  return { id, ingredients };
}

const [egg, onion, lemon, lime] = ['egg', 'onion', 'lemon', 'lime'].map((key) =>
  grocery(key, 1),
);

describe('a match', () => {
  it('is the share of ingredients that the pantry has', () => {
    expect(frittataWith('spinach')).toEqual({
      share: 6 / 7,
      missing: ['spinach'],
      low: [],
    });
  });

  it('does not count an item that is used up', () => {
    expect(frittataWith('egg', grocery('egg', 0)).missing).toEqual(['egg']);
  });

  it('counts one egg of eight, and says that it is low', () => {
    expect(frittataWith('egg', egg)).toEqual({
      share: 1,
      missing: [],
      low: ['egg'],
    });
  });

  it.each([
    [7, []],
    [6.75, ['chicken-breast']],
  ])('with %d oz of the 7 oz shown is low on %j', (ounces, low) => {
    expect(
      frittataWith('chicken-breast', grocery('chicken-breast', ounces, 'oz'))
        .low,
    ).toEqual(low);
  });

  it('is never low on a staple', () => {
    expect(
      frittataWith('olive-oil', grocery('olive-oil', 1, 'ml')).low,
    ).toEqual([]);
  });

  it('is not low on what is held in another kind of unit', () => {
    expect(
      frittataWith('chicken-breast', grocery('chicken-breast', 1)).low,
    ).toEqual([]);
  });

  it('counts an ingredient once though two steps add it', () => {
    expect(matchPantry(dish('a', egg, egg, onion), stockOf([egg])).share).toBe(
      1 / 2,
    );
  });

  it('leaves tap water out', () => {
    expect(
      matchPantry(dish('a', egg, grocery('water', 500, 'ml')), stockOf([egg]))
        .share,
    ).toBe(1);
  });
});

describe('ranking', () => {
  const ranked = (...dishes) =>
    rankByPantry(dishes, stockOf([egg, onion])).map(({ recipe }) => recipe.id);

  it('puts the higher share first', () => {
    expect(ranked(dish('half', egg, lemon), dish('all', egg))).toEqual([
      'all',
      'half',
    ]);
  });

  it('settles a tie by fewer missing', () => {
    expect(
      ranked(dish('two', egg, onion, lemon, lime), dish('one', egg, lemon)),
    ).toEqual(['one', 'two']);
  });

  it('then by fewer low', () => {
    expect(ranked(dish('low', grocery('egg', 2)), dish('enough', egg))).toEqual(
      ['enough', 'low'],
    );
  });

  it('then keeps the order it was given', () => {
    expect(ranked(dish('a', onion), dish('b', egg))).toEqual(['a', 'b']);
  });
});

describe('the best purchase', () => {
  it('completes the most recipes', () => {
    const dishes = [
      dish('a', egg, lime),
      dish('b', egg, lemon),
      dish('c', grocery('lemon', 3)),
      dish('d', lime, onion),
    ];

    expect(bestPurchase(dishes, stockOf([egg]))).toEqual({
      canonicalKey: 'lemon',
      recipeCount: 2,
      recipeId: 'c',
      size: 3,
    });
  });

  it('is none when every recipe lacks two things', () => {
    expect(
      bestPurchase([dish('a', lemon, lime)], stockOf([egg])),
    ).toBeUndefined();
  });
});
