import { screen } from 'expo-router/testing-library';
import { readSettings } from '@/db/settings';
import { launch } from '../support/launch';
import { control, tap } from '../support/user';

const freshInstall = { settings: null };

async function acceptNotice() {
  await tap('Continue');
  await tap('I understand and accept');
}

it('stores the phase, the units and when the notice was accepted', async () => {
  const { db } = await launch('/', freshInstall);
  await acceptNotice();
  await tap('2 · Build');
  await tap('Continue');
  await tap('Imperial');
  await tap('Get started');

  expect(readSettings(db)).toMatchObject({
    lang: 'en',
    phase: 2,
    units: 'imperial',
    waterGoal_ml: 2000,
    disclaimerAcceptedAt: new Date('2027-01-07T09:00').toISOString(),
  });
});

it('leads to Today', async () => {
  await launch('/', freshInstall);
  await acceptNotice();
  await tap('Continue');
  await tap('Get started');

  expect(screen).toHaveSegments(['(main)', '(tabs)']);
});

it('stores nothing before the last step', async () => {
  const { db, secrets } = await launch('/', freshInstall);
  await acceptNotice();

  expect([readSettings(db), secrets.values.size]).toEqual([undefined, 0]);
});

it.each([
  ['pt-BR', 'Português'],
  ['de-CH', 'Deutsch'],
  ['ko-KR', 'English'],
])('offers a phone set to %s %s', async (tag, language) => {
  await launch('/', {
    ...freshInstall,
    given: ({ device }) => (device.tags = [tag]),
  });

  expect(control(language)).toBeChecked();
});

it('starts again when only the keychain remembers the notice, as after a reinstall', async () => {
  await launch('/', {
    ...freshInstall,
    given: ({ secrets }) => secrets.set('noticeAccepted', 'yes'),
  });

  expect(screen).toHavePathname('/welcome');
});

it('keeps the settings of a database that came from another phone', async () => {
  const { db } = await launch('/', {
    settings: { phase: 3, waterGoal_ml: 2500 },
    given: ({ secrets }) => secrets.clear(),
  });
  await acceptNotice();
  await tap('Continue');
  await tap('Get started');

  expect(readSettings(db)).toMatchObject({ phase: 3, waterGoal_ml: 2500 });
});
