import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Goes wherever the app shows something that could be taken for medical advice. */
export function NoticeLine({
  onPress = () => router.navigate('/notice'),
}: {
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Pressable
      role="link"
      aria-label={`${t('notice.line')} ${t('notice.readMore')}`}
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon icon={Info} size={14} color="muted" />
      <Text variant="caption" tone="muted" className="flex-1">
        {t('notice.line')}{' '}
        <Text variant="caption" tone="muted" className="underline">
          {t('notice.readMore')}
        </Text>
      </Text>
    </Pressable>
  );
}
