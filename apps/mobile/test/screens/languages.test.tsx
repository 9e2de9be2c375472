import { screen } from 'expo-router/testing-library';
import { stockPantry } from '@/db/pantry';
import { frittata, grocery } from '../support/kitchen';
import { launch } from '../support/launch';
import { control, open, tap } from '../support/user';

async function switchTo(language, back) {
  await open('/settings');
  await tap('Language, English');
  await tap(language);
  await tap(back);
}

it('acceptance 11: shows a recipe’s title and steps in Japanese after switching', async () => {
  await launch(`/recipe/${frittata.id}`);
  await switchTo('日本語', '戻る');

  expect(screen.getByText('鶏肉とほうれん草のフリッタータ')).toBeVisible();
  expect(screen.getByText(/^オーブンを190/)).toBeVisible();
});

it('shows a linked pantry item and its amount in the new language', async () => {
  await launch('/pantry', {
    given: ({ db }) => stockPantry(db, grocery('onion', 1.5, 'kg')),
  });
  await switchTo('Deutsch', 'Zurück');

  expect(control('Zwiebeln, 1,5 kg')).toBeVisible();
});

it('writes dates in the app’s language', async () => {
  await launch('/', { settings: { lang: 'de' } });

  expect(screen.getByText('Donnerstag, 7. Januar')).toBeVisible();
});

it.each([
  [1, '34 przepisy'],
  [2, '56 przepisów'],
])(
  'counts the recipes of phase %d as "%s" without the engine’s plural rules',
  async (phase, count) => {
    await launch('/recipes', { settings: { lang: 'pl', phase } });

    expect(screen.getByText(count)).toBeVisible();
  },
);
