import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/theme/use-palette';
import { LiveText } from './live-text';

/** Says what the app is waiting for. Its child is the button that cancels. */
export function Working({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      <ActivityIndicator aria-hidden color={usePalette().ink} />
      <LiveText role="alert" className="flex-1">
        {message}
      </LiveText>
      {children}
    </View>
  );
}
