import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

type Variant = 'quiet' | 'gain' | 'caution';

const surfaceClasses: Record<Variant, string> = {
  quiet: 'bg-fill',
  gain: 'bg-sage',
  caution: 'bg-sand',
};

export function Badge({
  label,
  variant = 'quiet',
}: {
  label: string;
  variant?: Variant;
}): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-1 ${surfaceClasses[variant]}`}>
      <Text variant="badge">{label}</Text>
    </View>
  );
}
