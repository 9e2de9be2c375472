import type {
  Channel,
  LocalNotification,
} from '@/lib/notifications/local-notification';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Android lists a channel under this name in its settings. */
  nameChannel(channel: Channel, name: string): Promise<void>;
  scheduled(channel: Channel): Promise<LocalNotification[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes every notification, pending or delivered. */
  clear(): Promise<void>;
  /** Reports each tap once, also the tap that started the app. */
  onOpen(listener: (href: string) => void): () => void;
}
