import type { Language } from '@lovage/content';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCookTimer } from '@/db/cook-timers';
import { recipeTitle } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import type { LocalNotification } from '@/lib/notifications/local-notification';
import { isRunning, type CookTimer } from '@/lib/recipes/cook-timer';
import { timerLink } from '@/lib/recipes/recipe-links';
import { useScheduledNotifications } from '../notifications/use-scheduled-notifications';
import { useForegroundCount } from '../use-foreground-count';
import { useServices } from '../use-services';
import { useWrite } from '../use-write';
import { useCookTimers } from './use-cook-timers';

/** Nobody is still waiting for a timer that ended this long ago. */
const forgottenMs = 30 * 60 * 1000;

/** Rings a timer on whichever screen is open, and has the phone ring it while the app isn't. */
export function useCookTimerAlarms(): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const { audio, device, dialogs } = useServices();
  const write = useWrite();
  const timers = useCookTimers();
  const foregroundCount = useForegroundCount();

  const alarms = useMemo(
    () => timers.filter(isRunning).map((timer) => alarmFor(timer, t, language)),
    [timers, t, language],
  );
  useScheduledNotifications('timers', t('cook.timer.channel'), alarms);

  const ring = useEffectEvent((timer: CookTimer) => {
    write((db) => deleteCookTimer(db, timer));
    if (Date.now() - timer.endsAt > forgottenMs) return;

    const { title, body } = alarmFor(timer, t, language);
    audio.chime();
    device.vibrate('alert');
    void dialogs.ask({
      title,
      message: body,
      choices: [],
      dismissLabel: t('common.ok'),
    });
  });

  const next = timers.find(isRunning);
  useEffect(() => {
    if (!next) return;
    // A timeout stands still while the phone sleeps, so it is set again on each return.
    const timeout = setTimeout(() => ring(next), next.endsAt - Date.now());
    return () => clearTimeout(timeout);
  }, [next, foregroundCount]);
}

function alarmFor(
  timer: CookTimer,
  t: TFunction,
  language: Language,
): LocalNotification {
  const { recipeId, step, endsAt } = timer;

  return {
    id: `timer-${recipeId}-${step}`,
    channel: 'timers',
    title: t('cook.timer.done'),
    body: t('cook.timer.doneFor', {
      title: recipeTitle(t, recipeId, language),
      step,
    }),
    href: timerLink(timer),
    trigger: { kind: 'once', at: endsAt },
  };
}
