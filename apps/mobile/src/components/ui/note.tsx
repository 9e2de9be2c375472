import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** A Banner with nothing to tap. */
export function Note({ message }: { message: string }): ReactNode {
  return (
    <View className="rounded-control bg-sand px-4 py-3">
      <Text aria-live="polite" variant="small">
        {message}
      </Text>
    </View>
  );
}
