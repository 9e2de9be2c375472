import { expect, it } from 'vitest';
import { catalog } from '../src/ingredients';
import { sampleDish } from '../test/sample-recipe';
import { checkCollection, unusedIngredients } from './collection-rules';

it('names every floor that one slow fish dinner falls short of', () => {
  expect(checkCollection([sampleDish({ totalMinutes: 45 })])).toEqual([
    'needs 34 recipes that start in phase 1, has 1',
    'needs 22 recipes that start in phase 2, has 0',
    'needs 18 recipes that start in phase 3, has 0',
    'needs 12 recipes that start in phase 4, has 0',
    'needs 7 phase 1 breakfasts, has 0',
    'needs 18 phase 1 lunches or dinners, has 1',
    'needs 6 phase 1 snacks, has 0',
    'needs 1 quick recipes, has 0',
    'needs 25 vegetarian recipes, has 0',
    'needs 10 phase 1 vegetarian recipes, has 0',
  ]);
});

it('names only the catalog entries that no recipe uses', () => {
  const messages = unusedIngredients(catalog, [sampleDish()]);

  expect(messages).toContain('no recipe uses "cod"');
  expect(messages).not.toContain('no recipe uses "salmon"');
});
