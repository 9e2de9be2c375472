import { expect, it } from 'vitest';
import { bundled, frittata } from '../../../test/support/kitchen';
import { readPortion } from './portion';

it('reads the servings and boost of a link', () => {
  expect(
    readPortion(frittata, { servings: '1.5', proteinBoost_g: '20' }),
  ).toEqual({ servings: 1.5, proteinBoost_g: 20 });
});

it.each(['-10', '0.3', '1000', 'many', '', undefined])(
  'uses the recipe as written for "%s"',
  (text) => {
    expect(
      readPortion(frittata, { servings: text, proteinBoost_g: text }),
    ).toEqual({ servings: 4, proteinBoost_g: 0 });
  },
);

it('drops a boost from a recipe with no protein row', () => {
  expect(
    readPortion(bundled('almond-flax-bread'), { proteinBoost_g: '10' })
      .proteinBoost_g,
  ).toBe(0);
});
