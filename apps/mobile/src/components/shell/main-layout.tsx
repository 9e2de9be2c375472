import type { ReactNode } from 'react';
import { useNotificationTaps } from '@/hooks/notifications/use-notification-taps';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { ScreenStack } from './screen-stack';

export function MainLayout(): ReactNode {
  return (
    <>
      <ScreenStack />
      <BackgroundWork />
    </>
  );
}

/** Its own component, so that the writes it follows don't redraw the navigator. */
function BackgroundWork(): ReactNode {
  useNotificationTaps();
  useReminders();
  return null;
}
