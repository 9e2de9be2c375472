import type { ReactNode } from 'react';
import { useAssistantCommands } from '@/hooks/commands/use-assistant-commands';
import { useNotificationTaps } from '@/hooks/notifications/use-notification-taps';
import { useCookTimerAlarms } from '@/hooks/recipes/use-cook-timer-alarms';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useWidgetRefresh } from '@/hooks/widgets/use-widget-refresh';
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
  useCookTimerAlarms();
  useAssistantCommands();
  useWidgetRefresh();
  return null;
}
