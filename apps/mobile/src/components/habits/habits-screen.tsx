import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetHabitCheck } from '@/hooks/habits/use-habit-actions';
import { useHabitHistory, useHabits } from '@/hooks/habits/use-habits';
import { useChartedTicks } from '@/hooks/logs/use-charted-ticks';
import { editorRoute } from '@/lib/logs/routes';
import type { Habit } from '@/lib/routines/habit';
import { RoutineLogScreen } from '../routines/routine-log-screen';
import { ScheduleRow } from '../routines/schedule-row';
import { Section } from '../ui/section';

export function HabitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { active, archived } = useHabits();

  return (
    <RoutineLogScreen
      log="habit"
      isEmpty={active.length === 0 && archived.length === 0}
      chartValues={useChartedTicks('habitChecks')}
      history={useHabitHistory()}
      setTick={useSetHabitCheck()}
    >
      <HabitList title={t('habits.yours')} habits={active} />
      <HabitList title={t('habits.archived')} habits={archived} />
    </RoutineLogScreen>
  );
}

function HabitList({
  title,
  habits,
}: {
  title: string;
  habits: Habit[];
}): ReactNode {
  if (habits.length === 0) return null;

  return (
    <Section title={title}>
      {habits.map(({ id, name, days, reminderTime }) => (
        <ScheduleRow
          key={id}
          name={name}
          days={days}
          time={reminderTime}
          href={editorRoute('habit', id)}
        />
      ))}
    </Section>
  );
}
