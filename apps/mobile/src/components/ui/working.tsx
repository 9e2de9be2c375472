import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/theme/use-palette';
import { Text } from './text';

/** Says what the app is waiting for. Its child is the button that cancels. */
export function Working({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      <ActivityIndicator aria-hidden color={usePalette().ink} />
      <Text role="status" aria-live="polite" className="flex-1">
        {message}
      </Text>
      {children}
    </View>
  );
}
