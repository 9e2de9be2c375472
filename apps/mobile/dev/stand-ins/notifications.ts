import type { Notifications } from '@/services/notifications';
import { FakeNotifications } from '../../test/fakes/fake-notifications';

/** A browser tab can't wake itself, so notifications are kept and never delivered. */
export const notifications: Notifications = new FakeNotifications();
