import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedHistory } from '@/hooks/logs/use-paging';
import { useToday } from '@/hooks/use-clock';
import { useFormats } from '@/i18n/use-language';
import { isInSameYear } from '@/lib/logs/history';
import { editorRoute, type LogName } from '@/lib/logs/routes';
import type { Day } from '@/lib/time/days';
import { NoticeLine } from '../notice/notice-line';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { logLooks } from './log-looks';

interface HistoryListProps<Item> extends PropsWithChildren {
  history: PagedHistory<Item>;
  renderItem(item: Item, date: Day): ReactNode;
}

interface LogScreenProps<Item> extends HistoryListProps<Item> {
  log: LogName;
  isEmpty: boolean;
}

/** The screen of all seven logs. Its children, such as the chart, stand above the history. */
export function LogScreen<Item extends { id: number }>({
  log,
  isEmpty,
  ...list
}: LogScreenProps<Item>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t(`logs.${log}.title`)}
      footer={
        <Button
          icon={Plus}
          label={t(`logs.${log}.add`)}
          onPress={() => router.navigate(editorRoute(log, 'new'))}
        />
      }
    >
      {isEmpty ? (
        <ScrollBody>
          <EmptyState
            icon={logLooks[log].icon}
            title={t(`logs.${log}.emptyTitle`)}
            message={t(`logs.${log}.emptyMessage`)}
          />
          <NoticeLine />
        </ScrollBody>
      ) : (
        <HistoryList {...list} />
      )}
    </Screen>
  );
}

function HistoryList<Item extends { id: number }>({
  history,
  renderItem,
  children,
}: HistoryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();

  return (
    <List
      data={history.days}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={
        <View className="gap-3">
          {children}
          <Section title={t('logs.history')} />
        </View>
      }
      renderItem={({ item: { date, items } }) => {
        const title = formats.day(
          date,
          isInSameYear(date, today) ? 'full' : 'withYear',
        );
        return (
          <View role="group" aria-label={title} className="pb-3">
            <Text variant="label" tone="muted" className="pt-2">
              {title}
            </Text>
            {items.map((item) => (
              <Fragment key={item.id}>{renderItem(item, date)}</Fragment>
            ))}
          </View>
        );
      }}
      ListFooterComponent={
        history.hasMore ? (
          <Button
            variant="quiet"
            label={t('logs.showEarlier')}
            onPress={history.showMore}
          />
        ) : null
      }
    />
  );
}
