import { beforeEach, expect, it, vi } from 'vitest';
import { createNativeNotifications } from './notifications-native';

let phone;

vi.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    get exists() {
      return phone.hasFile;
    }
    create() {
      phone.hasFile = true;
    }
  },
}));
vi.mock('expo-notifications', () => ({
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => phone.permission,
  setNotificationHandler() {},
  cancelScheduledNotificationAsync() {},
}));

const notifications = createNativeNotifications();

beforeEach(() => {
  // What Android 13 reports both before the first prompt and after one refusal.
  const permission = { status: 'denied', granted: false, canAskAgain: true };
  phone = { permission, hasFile: false };
});

it('is undetermined on Android 13 before the first prompt', async () => {
  expect(await notifications.permission()).toBe('undetermined');
});

it('remembers a refusal at the next start', async () => {
  await notifications.requestPermission();

  expect(await createNativeNotifications().permission()).toBe('denied');
});

it.each([
  { status: 'granted', granted: true, canAskAgain: true },
  { status: 'denied', granted: false, canAskAgain: false },
])('is $status when the phone has settled it', async (permission) => {
  phone.permission = permission;

  expect(await notifications.permission()).toBe(permission.status);
});
