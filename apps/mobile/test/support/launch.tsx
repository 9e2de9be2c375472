import { act, renderRouter } from 'expo-router/testing-library';
import { saveOnboardingAnswers } from '@/db/settings';
import { ServicesContext } from '@/hooks/use-services';
import { createFakes } from '../fakes';
import { routesFolder } from './routes';
import { createTestDatabase } from './test-database';

const onboarded = {
  lang: 'en',
  phase: 1,
  units: 'metric',
  disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z',
};

/**
 * Starts the real app on real SQLite and fake services, by default on Thursday
 * 7 January 2027 after onboarding. `settings: null` is a fresh install, and
 * `given` prepares the database and the fakes before the app starts.
 */
export async function launch(
  url = '/',
  { settings = {}, now = '2027-01-07T09:00', given = undefined } = {},
) {
  jest.useRealTimers();
  const db = await createTestDatabase();
  const phone = { db, ...createFakes(db) };
  jest.useFakeTimers({ now: new Date(now) });

  if (settings) {
    saveOnboardingAnswers(db, { ...onboarded, ...settings });
    phone.secrets.set('noticeAccepted', 'yes');
  }
  given?.(phone);

  renderRouter(routesFolder, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={phone}>{children}</ServicesContext>
    ),
  });
  await wait(0);
  await wait(0);
  return phone;
}

/** Lets time pass with the app open. */
export async function wait(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Lets time pass with the app suspended, so that no timer fires, then returns to it. */
export async function returnAfter(phone, seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => phone.device.comeToForeground());
}
