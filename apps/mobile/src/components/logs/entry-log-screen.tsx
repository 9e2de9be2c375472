import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChartedEntries,
  useEntryHistory,
  useEntryType,
} from '@/hooks/logs/use-entries';
import { useSymptomChart } from '@/hooks/logs/use-symptoms';
import type { EntryType } from '@/lib/logs/entry';
import { ChoiceRow } from '../ui/choice-sheet';
import { GoneScreen } from '../ui/gone-screen';
import { EntryRow } from './entry-row';
import { LogChart } from './log-chart';
import { LogScreen } from './log-screen';

export function EntryLogScreen(): ReactNode {
  const type = useEntryType();
  return type ? <EntryLog type={type} /> : <GoneScreen />;
}

function EntryLog({ type }: { type: EntryType }): ReactNode {
  const history = useEntryHistory(type);

  return (
    <LogScreen
      log={type}
      isEmpty={history.days.length === 0}
      history={history}
      renderItem={(entry) => <EntryRow {...entry} />}
    >
      {type === 'symptom' ? <SymptomChart /> : <EntryChart type={type} />}
    </LogScreen>
  );
}

function EntryChart({ type }: { type: EntryType }): ReactNode {
  return <LogChart log={type} values={useChartedEntries(type)} />;
}

function SymptomChart(): ReactNode {
  const { t } = useTranslation();
  const { names, chosen, choose, values } = useSymptomChart();

  return (
    <>
      {names.length > 0 && (
        <ChoiceRow
          label={t('logs.symptom.name')}
          options={names.map((name) => ({ value: name, label: name }))}
          value={chosen}
          onChange={choose}
        />
      )}
      <LogChart log="symptom" values={values} />
    </>
  );
}
