import { expect, test } from '@playwright/test';
import { labelled, onboard, tap } from './steps';

test('a user sees what they can cook, plans it, shops, puts it away and cooks it', async ({
  page,
}) => {
  await onboard(page);

  await test.step('stock the pantry', async () => {
    await tap(
      page,
      'Recipes',
      'Use my pantry',
      'Add salt, pepper and olive oil',
    );
    for (const name of ['Eggs', 'Onions', 'Ground nutmeg', 'Chicken breast']) {
      await labelled(page, 'Type an ingredient').fill(name);
      await tap(page, new RegExp(`^Add ${name},`));
    }
    await tap(page, 'Back');
  });

  await test.step('plan the best match', () =>
    tap(
      page,
      /^Chicken and spinach frittata.*Missing spinach$/,
      'Add to plan',
      /^Plan Sunday.*Lunch$/,
      'Back',
    ));

  await test.step('buy what is missing', () =>
    tap(
      page,
      'Planner',
      'Build shopping list',
      '150 g spinach',
      'Move checked to pantry',
      'Back',
    ));

  await test.step('cook', () =>
    tap(
      page,
      /^Sunday.*Lunch/,
      'Cook or change servings',
      'Cook',
      ...Array(4).fill('Next'),
      'Finish',
      'Take from pantry',
      'Back',
    ));

  await tap(page, 'Build shopping list');
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await tap(page, 'Pantry');
  await expect(labelled(page, 'Chicken breast, 300 g')).toBeVisible();
});
