import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two buttons of equal width, one above the other where their labels need the room. */
export function ButtonPair({
  children,
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {children.map(
        (button, index) =>
          button && (
            <View key={index} className="min-w-[48%] max-w-full grow">
              {button}
            </View>
          ),
      )}
    </View>
  );
}
