import { getIngredient } from '@lovage/content';
import { describe, expect, it } from 'vitest';
import { styleOf } from '../../../test/support/kitchen';
import { amountText, nameAmount } from './amount-text';
import { roundAmount } from './round-amount';

function shown(qty, unit, { system = 'metric', of = 'salt' } = {}) {
  const ingredient = getIngredient(of);
  return amountText(
    roundAmount({ qty, unit }, { system, ingredient }),
    ingredient,
    styleOf('en', system),
  );
}

describe('in metric', () => {
  it.each([
    [200 / 3, 'g', '67 g'],
    [1500, 'g', '1,500 g'],
    [112.5, 'ml', '113 ml'],
    [1, 'cup', '237 ml'],
  ])('shows %d %s as the whole number %s', (qty, unit, text) => {
    expect(shown(qty, unit)).toBe(text);
  });

  it('shows under half a gram as <1 g', () => {
    expect(shown(0.49, 'g')).toBe('<1 g');
  });

  it('rounds spoons to the nearest quarter', () => {
    expect(shown(1.3, 'tbsp')).toBe('1¼ tbsp');
  });

  it.each([
    [1 / 8, 'cup', '2 tbsp'],
    [1 / 6, 'tbsp', '½ tsp'],
  ])('moves %d %s down a unit to %s', (qty, unit, text) => {
    expect(shown(qty, unit)).toBe(text);
  });

  it.each([
    [3, '1 tbsp'],
    [4, '4 tsp'],
    [6, '2 tbsp'],
    [25, '8¼ tbsp'],
  ])('shows %d tsp as %s', (qty, text) => {
    expect(shown(qty, 'tsp')).toBe(text);
  });

  it('shows sixteen tablespoons or more as milliliters', () => {
    expect(shown(18, 'tbsp')).toBe('266 ml');
  });
});

describe('in imperial', () => {
  it.each([
    [200, '7 oz'],
    [452, '1 lb'],
    [500, '1 lb 1¾ oz'],
    [7, '7 g'],
  ])('shows %d g as %s', (qty, text) => {
    expect(shown(qty, 'g', { system: 'imperial' })).toBe(text);
  });

  it.each([
    [120, 'ml', '½ cup'],
    [80, 'ml', '5½ tbsp'],
    [240, 'ml', '1 cup'],
    [400, 'ml', '1¾ cups'],
    [7.5, 'ml', '1½ tsp'],
    [4, 'tbsp', '¼ cup'],
    [1 / 8, 'cup', '2 tbsp'],
  ])('shows %d %s as %s', (qty, unit, text) => {
    expect(shown(qty, unit, { system: 'imperial' })).toBe(text);
  });
});

describe('under ⅛ tsp', () => {
  it('is a pinch', () => {
    expect(shown(0.12, 'tsp')).toBe('a pinch');
  });

  it('takes "of" in running text', () => {
    expect(nameAmount('pinch', 'salt', styleOf()).phrase).toBe(
      'a pinch of salt',
    );
  });

  it('is a few drops of a liquid', () => {
    expect(shown(0.12, 'tsp', { of: 'olive-oil' })).toBe('a few drops');
  });
});

describe('counted things', () => {
  it.each([
    ['onion', 1.3, '1¼'],
    ['onion', 0.06, '¼'],
    ['egg', 1.3, '1½'],
    ['egg', 0.1, '½'],
  ])('rounds %s from %d to %s', (of, qty, text) => {
    expect(shown(qty, 'piece', { of })).toBe(text);
  });

  it.each([
    [0.5, 'onion'],
    [1.1, 'onion'],
    [1.5, 'onions'],
  ])('names %d by the amount shown: %s', (qty, name) => {
    const ingredient = getIngredient('onion');
    const amount = roundAmount(
      { qty, unit: 'piece' },
      { system: 'metric', ingredient },
    );

    expect(nameAmount(amount, ingredient, styleOf()).name).toBe(name);
  });
});

it('keeps a typed name as text, whatever it holds', () => {
  expect(
    nameAmount([{ qty: 2, unit: 'piece' }], '$& {{amount}}', styleOf()).phrase,
  ).toBe('2 $& {{amount}}');
});
