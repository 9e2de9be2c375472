import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabResults } from '@/hooks/labs/use-lab-results';
import { NoticeLine } from '../notice/notice-line';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { LabResultRow } from './lab-result-row';
import { NoLabResults } from './no-lab-results';

export function LabsScreen(): ReactNode {
  const { t } = useTranslation();
  const results = useLabResults();

  return (
    <Screen
      title={t('labs.title')}
      footer={
        <ButtonPair>
          {results.length > 0 && (
            <Button
              variant="quiet"
              label={t('labs.analyze')}
              onPress={() => router.navigate('/labs/report')}
            />
          )}
          <Button
            label={t('labs.add')}
            onPress={() => router.navigate('/labs/new')}
          />
        </ButtonPair>
      }
    >
      <List
        data={results}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <LabResultRow {...item} />}
        ListHeaderComponent={<NoticeLine />}
        ListEmptyComponent={NoLabResults}
      />
    </Screen>
  );
}
