import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { usePalette } from '@/theme/use-palette';

/** A stack whose screens draw their own headers. */
export function ScreenStack({ children }: PropsWithChildren): ReactNode {
  const { canvas } = usePalette();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: canvas },
      }}
    >
      {children}
    </Stack>
  );
}
