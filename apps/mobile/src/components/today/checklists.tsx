import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetHabitCheck } from '@/hooks/habits/use-habit-actions';
import { useDueHabits, useHabits } from '@/hooks/habits/use-habits';
import { useSetDose } from '@/hooks/supplements/use-supplement-actions';
import {
  useDueSupplements,
  useSupplements,
} from '@/hooks/supplements/use-supplements';
import { useFormats } from '@/i18n/use-language';
import { editorRoute, logRoutes, type LogName } from '@/lib/logs/routes';
import type { Day } from '@/lib/time/days';
import { logLooks } from '../logs/log-looks';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { Tile } from '../ui/tile';
import { DueRow } from './due-row';

export function SupplementChecklist({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const all = useSupplements();
  const due = useDueSupplements(today);
  const setDose = useSetDose();

  return (
    <Section title={t('logs.supplement.title')}>
      {due.map(({ id, name, dose, time, isDone }) => (
        <DueRow
          key={id}
          id={id}
          date={today}
          name={name}
          detail={dose}
          note={formats.time(time)}
          href={logRoutes.supplement}
          isDone={isDone}
          setTick={setDose}
        />
      ))}
      {due.length === 0 && (
        <NothingDue log="supplement" hasAny={all.length > 0} />
      )}
    </Section>
  );
}

export function HabitChecklist({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { active } = useHabits();
  const due = useDueHabits(today);
  const setCheck = useSetHabitCheck();

  return (
    <Section title={t('logs.habit.title')}>
      {due.map(({ id, name, reminderTime, streak, isDone }) => (
        <DueRow
          key={id}
          id={id}
          date={today}
          name={name}
          note={
            streak > 0
              ? t('habits.inARow', { count: streak })
              : formats.time(reminderTime)
          }
          href={logRoutes.habit}
          isDone={isDone}
          setTick={setCheck}
        />
      ))}
      {due.length === 0 && (
        <NothingDue log="habit" hasAny={active.length > 0} />
      )}
    </Section>
  );
}

function NothingDue({
  log,
  hasAny,
}: {
  log: LogName;
  hasAny: boolean;
}): ReactNode {
  const { t } = useTranslation();

  if (hasAny)
    return (
      <Row
        title={t('today.noneDue')}
        onPress={() => router.navigate(logRoutes[log])}
      />
    );

  return (
    <Row
      title={t(`logs.${log}.add`)}
      leading={
        <Tile tint={logLooks[log].tint}>
          <Icon icon={Plus} />
        </Tile>
      }
      onPress={() => router.navigate(editorRoute(log, 'new'))}
    />
  );
}
