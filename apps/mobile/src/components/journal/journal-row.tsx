import { router } from 'expo-router';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { listText } from '@/i18n/phrases';
import { useFormats } from '@/i18n/use-language';
import { excerptOf, type JournalEntry } from '@/lib/journal/journal-entry';
import { Icon } from '../ui/icon';
import { rowClasses } from '../ui/row';
import { Text } from '../ui/text';
import { Tile } from '../ui/tile';

const looks = {
  daily: { icon: Sun, tint: 'sand' },
  dream: { icon: MoonStar, tint: 'sky' },
} as const;

export const JournalRow = memo(function JournalRow(
  entry: JournalEntry,
): ReactNode {
  const { t } = useTranslation();
  const date = useFormats().day(entry.date, 'withYear');
  const kind = t(`journal.kinds.${entry.kind}`);
  const excerpt = excerptOf(entry);
  const { icon, tint } = looks[entry.kind];

  return (
    <Pressable
      role="button"
      aria-label={listText(t, [date, kind, excerpt])}
      onPress={() => router.navigate(`/journal/${entry.id}`)}
      className={`${rowClasses} active:opacity-60`}
    >
      <Tile tint={tint}>
        <Icon icon={icon} />
      </Tile>
      <View className="flex-1">
        <Text variant="small" tone="muted">{`${date} · ${kind}`}</Text>
        <Text numberOfLines={2}>{excerpt}</Text>
      </View>
    </Pressable>
  );
});
