import { useEffect, useRef } from 'react';
import {
  diffNotifications,
  type Channel,
  type LocalNotification,
} from '@/lib/notifications/local-notification';
import { useForegroundCount } from '../use-foreground-count';
import { useServices } from '../use-services';
import { useNotificationPermission } from './use-notification-permission';

/** Keeps the phone's pending notifications in one channel equal to `wanted`. */
export function useScheduledNotifications(
  channel: Channel,
  channelName: string,
  wanted: LocalNotification[],
): void {
  const { notifications } = useServices();
  const { permission } = useNotificationPermission();
  const foregroundCount = useForegroundCount();
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    let isOutdated = false;

    async function reconcile(): Promise<void> {
      await notifications.nameChannel(channel, channelName);
      const { stale, missing } = diffNotifications(
        await notifications.scheduled(channel),
        wanted,
        Date.now(),
      );
      for (const { id } of stale) await notifications.cancel(id);
      for (const notification of missing) {
        if (isOutdated || permission !== 'granted') return;
        await notifications.schedule(notification);
      }
    }

    // One run at a time, each starting from what the last left behind, even if that one failed.
    lastRun.current = lastRun.current.then(reconcile, reconcile);
    return () => {
      isOutdated = true;
    };
  }, [
    notifications,
    channel,
    channelName,
    wanted,
    permission,
    foregroundCount,
  ]);
}
