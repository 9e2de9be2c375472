import { act, screen } from 'expo-router/testing-library';
import { launch } from '../support/launch';
import { mainAddresses } from '../support/routes';
import { open, tap } from '../support/user';

describe('before the notice is accepted', () => {
  const freshInstall = { settings: null };

  it.each([...mainAddresses, '/no-such-page'])(
    'a link to %s starts onboarding',
    async (address) => {
      await launch(address, freshInstall);

      expect(screen.getByText('Welcome to Lovage')).toBeVisible();
    },
  );

  it.each(['/choose-phase', '/choose-units'])(
    'a link to %s leads back to the notice',
    async (address) => {
      await launch(address, freshInstall);

      expect(screen).toHavePathname('/before-you-start');
    },
  );

  it('a link that arrives during onboarding opens nothing', async () => {
    await launch('/', freshInstall);
    await open('/recipe/menemen');

    expect(screen).toHavePathname('/welcome');
  });

  it('a notification opens nothing', async () => {
    const { notifications } = await launch('/', freshInstall);
    await act(async () => notifications.open('/recipe/menemen'));

    expect(screen).toHavePathname('/welcome');
  });
});

it.each([
  '/phases',
  '/recipe/menemen',
  '/supplements',
  '/supplements/new',
  '/labs',
  '/workouts',
  '/meditations',
  '/day-summary',
])('opens the full notice from the line on %s', async (address) => {
  await launch(address);
  await tap('For information only, not medical advice. Read more');

  expect(
    screen.getByText(/It does not diagnose, treat or cure anything/),
  ).toBeVisible();
});

it('shows in Settings when it was accepted', async () => {
  await launch('/settings', {
    settings: {
      disclaimerAcceptedAt: new Date('2027-01-02T10:00').toISOString(),
    },
  });
  await tap('Not medical advice');

  expect(
    screen.getByText('You accepted this notice on Jan 2, 2027.'),
  ).toBeVisible();
});
