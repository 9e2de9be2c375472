import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveText } from './live-text';

/** A Banner with nothing to tap. */
export function Note({ message }: { message: string }): ReactNode {
  return (
    <View className="rounded-control bg-sand px-4 py-3">
      <LiveText role="alert" variant="small">
        {message}
      </LiveText>
    </View>
  );
}
