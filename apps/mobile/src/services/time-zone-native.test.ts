import { beforeEach, expect, it, vi } from 'vitest';
import { reloadInNewTimeZone } from './time-zone-native';

let phone;
let returnToApp;

vi.mock('expo', () => ({ reloadAppAsync: () => phone.reloads++ }));
vi.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: phone.timeZone }],
}));
vi.mock('expo-router', () => ({
  router: { canDismiss: () => phone.isFormOpen },
}));

beforeEach(() => {
  phone = { timeZone: 'Europe/Berlin', isFormOpen: false, reloads: 0 };
  reloadInNewTimeZone({ onForeground: (listener) => (returnToApp = listener) });
});

it('reloads when the user returns in another time zone', () => {
  phone.timeZone = 'Asia/Tokyo';
  returnToApp();

  expect(phone.reloads).toBe(1);
});

it('does not reload in the same time zone', () => {
  returnToApp();

  expect(phone.reloads).toBe(0);
});

it('does not reload while a form is open', () => {
  phone.timeZone = 'Asia/Tokyo';
  phone.isFormOpen = true;
  returnToApp();

  expect(phone.reloads).toBe(0);
});
