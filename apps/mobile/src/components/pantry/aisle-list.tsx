import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { groupByAisle } from '@/lib/pantry/by-aisle';
import type { Grocery } from '@/lib/pantry/grocery';
import { List } from '../ui/list';
import { Text } from '../ui/text';

interface AisleListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  whenEmpty: ReactElement;
}

/** Groceries under the headings of their aisles. */
export function AisleList<Item extends Grocery & { id: number }>({
  items,
  renderItem,
  whenEmpty,
}: AisleListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const lines = useMemo(() => groupByAisle(items, language), [items, language]);

  return (
    <List
      data={lines}
      keyExtractor={(line) =>
        typeof line === 'string' ? line : String(line.id)
      }
      getItemType={(line) => typeof line}
      ListEmptyComponent={whenEmpty}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <Text role="heading" variant="strong" className="pb-1 pt-5">
            {t(`pantry.aisles.${line}`)}
          </Text>
        ) : (
          renderItem(line)
        )
      }
    />
  );
}
