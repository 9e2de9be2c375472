import * as Expo from 'expo-notifications';
import type { LocalNotification } from '@/lib/notifications/local-notification';
import type { Notifications, Permission } from './notifications';

export function createNativeNotifications(): Notifications {
  Expo.setNotificationHandler({
    async handleNotification({ request }) {
      // While the app is open, it rings its cook timers itself.
      const isShown = originalOf(request).channel !== 'timers';
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    permission: async () => toPermission(await Expo.getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(await Expo.requestPermissionsAsync()),
    async nameChannel(channel, name) {
      await Expo.setNotificationChannelAsync(channel, {
        name,
        importance: Expo.AndroidImportance.HIGH,
      });
    },
    async scheduled(channel) {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests
        .map(originalOf)
        .filter((notification) => notification.channel === channel);
    },
    async schedule(notification) {
      await Expo.scheduleNotificationAsync({
        identifier: notification.id,
        content: {
          title: notification.title,
          body: notification.body,
          sound: true,
          data: { original: JSON.stringify(notification) },
        },
        trigger: toExpoTrigger(notification),
      });
    },
    cancel: Expo.cancelScheduledNotificationAsync,
    async clear() {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    },
    onOpen(listener) {
      function report(response: Expo.NotificationResponse): void {
        Expo.clearLastNotificationResponse();
        listener(originalOf(response.notification.request).href);
      }

      const launchResponse = Expo.getLastNotificationResponse();
      if (launchResponse) report(launchResponse);

      const subscription = Expo.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}

/** Each platform reports triggers in its own shape, so the original travels along as text. */
function originalOf(request: Expo.NotificationRequest): LocalNotification {
  return JSON.parse(String(request.content.data?.original));
}

function toPermission({
  status,
}: Expo.NotificationPermissionsStatus): Permission {
  return status;
}

function toExpoTrigger({
  trigger,
  channel: channelId,
}: LocalNotification): Expo.NotificationTriggerInput {
  const { DAILY, DATE, WEEKLY } = Expo.SchedulableTriggerInputTypes;
  if (trigger.kind === 'once')
    return { type: DATE, date: trigger.at, channelId };

  const { hour, minute } = trigger;
  return trigger.kind === 'daily'
    ? { type: DAILY, hour, minute, channelId }
    : // Expo numbers Sunday as 1.
      { type: WEEKLY, weekday: trigger.weekday + 1, hour, minute, channelId };
}
