import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listText } from '@/i18n/phrases';
import { useFormats } from '@/i18n/use-language';
import { isEveryDay } from '@/lib/routines/weekdays';
import { weekdaysFromMonday, type ClockTime } from '@/lib/time/days';
import { Row } from '../ui/row';

interface ScheduleRowProps {
  name: string;
  days: number[];
  time: ClockTime;
  href: string;
}

/** A supplement or habit with its days and time. */
export const ScheduleRow = memo(function ScheduleRow({
  name,
  days,
  time,
  href,
}: ScheduleRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();

  function daysText(): string {
    if (isEveryDay(days)) return t('logs.schedule.everyDay');

    const chosen = weekdaysFromMonday.filter((day) => days.includes(day));
    return listText(
      t,
      chosen.map((day) => formats.weekday(day, 'shortWeekday')),
    );
  }

  return (
    <Row
      title={name}
      detail={daysText()}
      value={formats.time(time)}
      onPress={() => router.navigate(href)}
    />
  );
});
