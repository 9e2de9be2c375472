import type {
  Channel,
  LocalNotification,
} from '@/lib/notifications/local-notification';
import type { Notifications, Permission } from '@/services/notifications';
import { Listeners } from './listeners';

/** Like iOS, it drops what is scheduled past this number without a word. */
const mostPending = 64;

export class FakeNotifications implements Notifications {
  status: Permission = 'undetermined';
  answerToPrompt: Permission = 'granted';
  pending: LocalNotification[] = [];
  channelNames: Partial<Record<Channel, string>> = {};
  private readonly taps = new Listeners<string>();

  onOpen = this.taps.add;
  open = this.taps.emit;

  async permission() {
    return this.status;
  }

  async requestPermission() {
    if (this.status === 'undetermined') this.status = this.answerToPrompt;
    return this.status;
  }

  async nameChannel(channel: Channel, name: string) {
    this.channelNames[channel] = name;
  }

  async scheduled(channel: Channel) {
    return this.pending.filter(
      (notification) => notification.channel === channel,
    );
  }

  async schedule(notification: LocalNotification) {
    await this.cancel(notification.id);
    if (this.pending.length < mostPending) this.pending.push(notification);
  }

  async cancel(id: string) {
    this.pending = this.pending.filter(
      (notification) => notification.id !== id,
    );
  }

  async clear() {
    this.pending = [];
  }
}
