import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChartedTicks } from '@/hooks/logs/use-charted-ticks';
import { useSetDose } from '@/hooks/supplements/use-supplement-actions';
import {
  useSupplementHistory,
  useSupplements,
} from '@/hooks/supplements/use-supplements';
import { editorRoute } from '@/lib/logs/routes';
import { RoutineLogScreen } from '../routines/routine-log-screen';
import { ScheduleRow } from '../routines/schedule-row';
import { Section } from '../ui/section';

export function SupplementsScreen(): ReactNode {
  const { t } = useTranslation();
  const supplements = useSupplements();

  return (
    <RoutineLogScreen
      log="supplement"
      isEmpty={supplements.length === 0}
      chartValues={useChartedTicks('supplementDoses')}
      history={useSupplementHistory()}
      setTick={useSetDose()}
    >
      <Section title={t('supplements.yours')}>
        {supplements.map(({ id, name, days, time }) => (
          <ScheduleRow
            key={id}
            name={name}
            days={days}
            time={time}
            href={editorRoute('supplement', id)}
          />
        ))}
      </Section>
    </RoutineLogScreen>
  );
}
