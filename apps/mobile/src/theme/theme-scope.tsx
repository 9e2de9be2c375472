import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from './use-palette';

/** Gives color classes such as `bg-canvas` their light or dark value. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const variables = useMemo(() => vars(palette), [palette]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
