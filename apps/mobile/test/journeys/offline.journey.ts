import { expect, test } from '@playwright/test';
import { labelled, tap } from './steps';

test('a day of tracking sends nothing over the network', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));

  await page.goto('/?sample');
  await tap(page, 'Add 250 ml of water', 'Recipes', 'Planner', 'Track');
  for (const screen of [
    'Glucose',
    'Supplements',
    'Habits',
    'Labs',
    'Journal',
    'Workouts',
    'Meditations',
  ]) {
    await page.getByRole('button', { name: screen, exact: true }).click();
    await tap(page, 'Back');
  }
  await expect(labelled(page, 'Meditations')).toBeVisible();

  // The preview loads its own code and fonts, which a phone has in the app.
  const isOwnFile = (request) =>
    request.method() === 'GET' && request.url().startsWith(baseURL);
  expect(
    requests
      .filter((request) => !isOwnFile(request))
      .map((request) => request.url()),
  ).toEqual([]);
});
