import { expect, test } from '@playwright/test';
import { labelled, onboard, tap } from './steps';

test('a new user finds a recipe, scales it, boosts it and cooks it', async ({
  page,
}) => {
  await onboard(page);
  await tap(page, 'Recipes');
  await labelled(page, 'Recipe or ingredient').fill('fritata');
  await tap(
    page,
    /^Chicken and spinach frittata/,
    ...Array(4).fill('Fewer servings'),
    'More protein',
    'Cook',
    'Next',
  );

  await expect(labelled(page, /^140 g chicken breast/)).toBeVisible();
});

test('what was saved is there after a restart', async ({ page }) => {
  await onboard(page);
  await page.goto('/recipe/menemen');
  await tap(page, 'Add to favorites');
  await page.reload();

  await expect(labelled(page, 'Remove from favorites')).toBeVisible();
});
