import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { listText } from '@/i18n/phrases';
import { useFormats } from '@/i18n/use-language';
import { flagOf, type LabResult } from '@/lib/labs/lab-result';
import { Text } from '../ui/text';
import { rangeText, valueText } from './lab-text';

export const LabResultRow = memo(function LabResultRow(
  result: LabResult,
): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const value = valueText(formats, result);
  const date = formats.day(result.date, 'withYear');
  const range = rangeText(t, formats, result);
  const flag = flagOf(result);
  const flagText = flag && t(`labs.flags.${flag}`);
  const spoken = [result.test, value, date, range, flagText].filter(
    (part) => part !== null,
  );

  return (
    <Pressable
      role="button"
      aria-label={listText(t, spoken)}
      onPress={() => router.navigate(`/labs/${result.id}`)}
      className="gap-1 border-b border-divider py-3 active:opacity-60"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{result.test}</Text>
        <Text variant="strong">{value}</Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" tone="muted">
          {date}
        </Text>
        {range && (
          <Text variant="small" tone="muted">
            {range}
          </Text>
        )}
      </View>
      {flagText && (
        <View className="self-start rounded-control bg-sand px-2 py-1">
          <Text variant="badge">{flagText}</Text>
        </View>
      )}
    </Pressable>
  );
});
