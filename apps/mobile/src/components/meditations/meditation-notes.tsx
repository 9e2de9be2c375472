import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticeLine } from '../notice/notice-line';
import { Text } from '../ui/text';

export function MeditationNotes(): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant="caption" tone="muted">
        {t('meditations.voice')}
      </Text>
      <NoticeLine />
    </View>
  );
}
