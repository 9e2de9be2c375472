import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PanAdvice as Advice } from '@/lib/recipes/scale';
import { Text } from '../ui/text';

export function PanAdvice({ advice }: { advice: Advice }): ReactNode {
  const { t } = useTranslation();
  if (!advice) return null;

  return (
    <View className="rounded-control bg-sand px-4 py-3">
      <Text variant="small">{t(`recipe.${advice}`)}</Text>
    </View>
  );
}
