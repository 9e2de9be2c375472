import type { PropsWithChildren, ReactNode } from 'react';
import type { PagedHistory } from '@/hooks/logs/use-paging';
import type { DailyValue } from '@/lib/charts/series';
import type { SetTick, Ticked } from '@/lib/routines/checklist';
import { LogChart } from '../logs/log-chart';
import { LogScreen } from '../logs/log-screen';
import { BlockedRemindersBanner } from '../reminders/blocked-reminders-banner';
import { TickRow } from './tick-row';

interface RoutineLogScreenProps extends PropsWithChildren {
  log: 'supplement' | 'habit';
  isEmpty: boolean;
  chartValues: DailyValue[];
  history: PagedHistory<Ticked<{ id: number; name: string }>>;
  setTick: SetTick;
}

/** A log whose history is a checklist for each day. Its children list the supplements or habits. */
export function RoutineLogScreen({
  chartValues,
  setTick,
  children,
  ...screen
}: RoutineLogScreenProps): ReactNode {
  return (
    <LogScreen
      {...screen}
      renderItem={({ id, name, isDone }, date) => (
        <TickRow
          id={id}
          date={date}
          name={name}
          isDone={isDone}
          setTick={setTick}
        />
      )}
    >
      <BlockedRemindersBanner />
      <LogChart log={screen.log} values={chartValues} />
      {children}
    </LogScreen>
  );
}
