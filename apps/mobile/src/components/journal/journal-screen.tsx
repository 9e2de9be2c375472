import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJournalEntries, useTodaysEntry } from '@/hooks/journal/use-journal';
import { Button } from '../ui/button';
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
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="quiet"
            label={t('journal.addDream')}
            className="grow"
            onPress={() => router.navigate('/journal/new?kind=dream')}
          />
          <Button
            label={t('journal.writeToday')}
            className="grow"
            onPress={() => router.navigate(todaysHref)}
          />
        </View>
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
