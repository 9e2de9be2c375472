import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabResults } from '@/hooks/labs/use-lab-results';
import { analyzeLabs } from '@/lib/labs/analyze';
import { NoticeLine } from '../notice/notice-line';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { LabResultRow } from './lab-result-row';
import { NoLabResults } from './no-lab-results';
import { PatternSummary } from './pattern-summary';

export function LabReportScreen(): ReactNode {
  const { t } = useTranslation();
  const results = useLabResults();
  const rows = useMemo(
    () =>
      analyzeLabs(results).flatMap((pattern) => [
        pattern,
        ...pattern.outOfRange,
      ]),
    [results],
  );

  return (
    <Screen title={t('labs.report.title')}>
      <List
        data={rows}
        getItemType={(row) => ('trend' in row ? 'pattern' : 'result')}
        renderItem={({ item }) =>
          'trend' in item ? (
            <PatternSummary pattern={item} />
          ) : (
            <LabResultRow {...item} />
          )
        }
        ListEmptyComponent={NoLabResults}
        ListFooterComponent={<NoticeLine />}
      />
    </Screen>
  );
}
