import { File, Paths } from 'expo-file-system';
import * as Expo from 'expo-notifications';
import type { LocalNotification } from '@/lib/notifications/local-notification';
import type { Notifications, Permission } from './notifications';

/** Exists once the user has answered the permission prompt. */
const answerMark = new File(Paths.document, 'notifications-answered');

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
    async requestPermission() {
      const { status } = await Expo.requestPermissionsAsync();
      answerMark.create({ overwrite: true });
      return status;
    },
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

/** From Android 13, a user who was never asked looks just like one who has refused once. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Expo.NotificationPermissionsStatus): Permission {
  const isUnasked = !granted && canAskAgain && !answerMark.exists;
  return isUnasked ? 'undetermined' : status;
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
