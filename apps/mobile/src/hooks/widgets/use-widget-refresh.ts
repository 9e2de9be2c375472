import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { supplementHistory } from '@/db/supplements';
import { snapshotDayCount, widgetSnapshot } from '@/i18n/widget-snapshot';
import { shiftDay } from '@/lib/time/days';
import { useWaterTotal } from '../logs/use-entries';
import { useSlots } from '../plan/use-plan';
import { useToday } from '../use-clock';
import { useForegroundCount } from '../use-foreground-count';
import { useLiveQuery } from '../use-live-query';
import { useServices } from '../use-services';
import { useSettings } from '../use-settings';

/** After the tap has been drawn, yet before the user can leave: Android stops timers then. */
const refreshDelayMs = 100;

export function useWidgetRefresh(): void {
  const { t } = useTranslation();
  const { widgets } = useServices();
  const settings = useSettings();
  const today = useToday();
  // Coming back retries a failed refresh, and moves midnight to a new time zone.
  const foregroundCount = useForegroundCount();

  const waterTodayMl = useWaterTotal(today);
  const slots = useSlots(today, snapshotDayCount);
  const checklists = useLiveQuery(
    ['supplements', 'supplementDoses'],
    supplementHistory,
    shiftDay(today, snapshotDayCount - 1),
    snapshotDayCount,
  );

  useEffect(() => {
    const records = { today, waterTodayMl, checklists, slots };
    const timeout = setTimeout(
      () => void widgets.show(widgetSnapshot(t, settings, records)),
      refreshDelayMs,
    );
    return () => clearTimeout(timeout);
  }, [
    widgets,
    t,
    settings,
    today,
    waterTodayMl,
    checklists,
    slots,
    foregroundCount,
  ]);
}
