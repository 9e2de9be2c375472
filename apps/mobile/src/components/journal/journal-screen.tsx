import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournalEntries, useTodaysEntry } from '@/hooks/journal/use-journal';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { JournalRow } from './journal-row';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, loadMore } = useJournalEntries();
  const todaysEntry = useTodaysEntry();
  const todaysHref = todaysEntry
    ? `/journal/${todaysEntry.id}`
    : '/journal/new';

  return (
    <Screen
      title={t('journal.title')}
      footer={
        <ButtonPair>
          <Button
            variant="quiet"
            label={t('journal.addDream')}
            onPress={() => router.navigate('/journal/new?kind=dream')}
          />
          <Button
            label={t('journal.writeToday')}
            onPress={() => router.navigate(todaysHref)}
          />
        </ButtonPair>
      }
    >
      <List
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <JournalRow {...item} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            {...t('journal.empty', { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}
