import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { hideToast, useToastStore } from '@/store/toast';
import { Button } from './button';
import { Text } from './text';

const shownMs = 7000;

/** Every screen has one above its footer, and the one in front shows the message. */
export function Toast(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, shownMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, undo } = toast;

  return (
    <View className="mx-4 my-2 min-h-[52px] flex-row items-center rounded-panel bg-ink px-1">
      <Text variant="small" tone="canvas" className="flex-1 p-3">
        {message}
      </Text>
      {undo && (
        <Button
          size="small"
          label={t('common.undo')}
          onPress={() => {
            hideToast();
            undo();
          }}
        />
      )}
    </View>
  );
}
