import type { ReactNode } from 'react';
import { useWantedReminders } from '@/hooks/reminders/use-reminders';
import { PermissionBanner } from './permission-banner';

/** The permission banner, but only for someone who is missing out on a reminder. */
export function BlockedRemindersBanner(): ReactNode {
  return useWantedReminders().length > 0 && <PermissionBanner />;
}
