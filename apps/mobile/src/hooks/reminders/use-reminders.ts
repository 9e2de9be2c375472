import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listReminders } from '@/db/reminders';
import { listText } from '@/i18n/phrases';
import { planReminders, type Reminder } from '@/lib/reminders/plan-reminders';
import { useScheduledNotifications } from '../notifications/use-scheduled-notifications';
import { useClock } from '../use-clock';
import { useLiveQuery } from '../use-live-query';

const minuteMs = 60 * 1000;
const hourMs = 60 * minuteMs;

export function useWantedReminders(): Reminder[] {
  return useLiveQuery(['settings', 'supplements', 'habits'], listReminders);
}

/** Keeps the phone's reminders in step with what is stored, and refills dated ones. */
export function useReminders(): void {
  const { t } = useTranslation();
  const reminders = useWantedReminders();
  const thisMinute = useClock((now) => now - (now % minuteMs), hourMs);

  const notifications = useMemo(
    () =>
      planReminders(reminders, new Date(thisMinute), {
        ...t('reminders.words', { returnObjects: true }),
        list: (names) => listText(t, names),
      }),
    [reminders, thisMinute, t],
  );

  useScheduledNotifications('reminders', t('reminders.channel'), notifications);
}
