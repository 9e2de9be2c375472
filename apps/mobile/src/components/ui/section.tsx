import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <Text role="heading" variant="strong" className="pb-1 pt-2">
        {title}
      </Text>
      {children}
    </View>
  );
}
