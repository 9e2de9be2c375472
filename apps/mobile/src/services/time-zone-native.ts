import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import type { Device } from './device';

/**
 * Hermes keeps the time zone that it started in, so after a flight the app would
 * log to the wrong day. The reload waits until no form, workout or meditation is open.
 */
export function reloadInNewTimeZone(device: Device): void {
  const startingZone = phoneZone();

  device.onForeground(() => {
    if (phoneZone() !== startingZone && !router.canDismiss())
      void reloadAppAsync();
  });
}

function phoneZone(): string | null {
  return getCalendars()[0].timeZone;
}
