import { screen } from 'expo-router/testing-library';
import { logWater, winsOn } from '@/db/log-entries';
import { addSupplement, supplementsDueOn } from '@/db/supplements';
import { launch, returnAfter, wait } from '../support/launch';
import { aSupplement, storeEntry, storeHabit } from '../support/tracking';
import { control, tap, type } from '../support/user';

function fullDay({ db }) {
  logWater(db, 500, new Date('2027-01-07T08:00'));
  addSupplement(db, aSupplement());
  storeHabit(db, {}, ['2027-01-05', '2027-01-06']);
  storeEntry(db, 'win', '2027-01-07T08:00', { text: 'Cooked breakfast' });
}

it('adds a glass of water with one tap', async () => {
  await launch('/', { given: fullDay });
  await tap('Add 250 ml of water');

  expect(control('Water: 750 of 2,000 ml')).toBeVisible();
});

it('undoes only the last glass', async () => {
  await launch();
  await tap('Add 250 ml of water', 2);
  await tap('Undo');

  expect(control('Water: 250 of 2,000 ml')).toBeVisible();
});

it('also shows fluid ounces with imperial units', async () => {
  await launch('/', { given: fullDay, settings: { units: 'imperial' } });

  expect(screen.getByText('17 of 68 fl oz')).toBeVisible();
});

it('marks a supplement as taken', async () => {
  const { db } = await launch('/', { given: fullDay });
  await tap('Vitamin D');

  expect(control('Vitamin D')).toBeChecked();
  expect(supplementsDueOn(db, '2027-01-07')).toMatchObject([{ isDone: true }]);
});

it('adds a ticked habit to its streak', async () => {
  await launch('/', { given: fullDay });
  await tap('Walk');

  expect(screen.getByText('3 in a row')).toBeVisible();
});

it('says so when nothing is due', async () => {
  await launch('/', { given: ({ db }) => storeHabit(db, { days: [1] }) });

  expect(control('None due today')).toBeVisible();
});

it('saves a win and clears the box', async () => {
  await launch();
  await type('What went well?', ' Skipped dessert 🎉 ');
  await tap('Save win');

  expect(control('Skipped dessert 🎉')).toBeVisible();
  expect(screen.getByLabelText('What went well?')).toHaveDisplayValue('');
});

it('says why a long win isn’t saved', async () => {
  const { db } = await launch();
  await type('What went well?', 'a'.repeat(281));
  await tap('Save win');

  expect(screen.getByText('Use at most 280 characters.')).toBeVisible();
  expect(winsOn(db, '2027-01-07')).toEqual([]);
});

it('moves to the new day at midnight', async () => {
  await launch('/', { given: fullDay, now: '2027-01-07T23:59:50' });
  await tap('Vitamin D');
  await wait(15);

  expect(screen.getByText('Friday, January 8')).toBeVisible();
  expect(control('Water: 0 of 2,000 ml')).toBeVisible();
  expect(control('Vitamin D')).not.toBeChecked();
});

it('shows the new day on returning to the app', async () => {
  const phone = await launch();
  await returnAfter(phone, 24 * 60 * 60);

  expect(screen.getByText('Friday, January 8')).toBeVisible();
});

it.each([
  [/^Water:/, '/log/water'],
  [/^Vitamin D, 8:00/, '/supplements'],
  ['Walk, 2 in a row', '/habits'],
  ['Cooked breakfast', '/log/win'],
  ['Settings', '/settings'],
])('leads from %s to %s', async (item, path) => {
  await launch('/', { given: fullDay });
  await tap(item);

  expect(screen).toHavePathname(path);
});

it.each([
  ['Add a supplement', '/supplements/new'],
  ['Add a habit', '/habits/new'],
])('prompts a new user with "%s"', async (prompt, path) => {
  await launch();
  await tap(prompt);

  expect(screen).toHavePathname(path);
});
