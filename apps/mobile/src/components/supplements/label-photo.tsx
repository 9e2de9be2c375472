import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/button';

export function LabelPhoto({
  uri,
  onRemove,
}: {
  uri: string;
  onRemove(): void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-2 overflow-hidden rounded-panel bg-fill">
      {/* A cached copy would outlive the photo's deletion. */}
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        accessible
        accessibilityLabel={t('scan.label.photo')}
        style={{ aspectRatio: 1 }}
      />
      <Button
        variant="quiet"
        size="small"
        label={t('scan.label.removePhoto')}
        onPress={onRemove}
      />
    </View>
  );
}
