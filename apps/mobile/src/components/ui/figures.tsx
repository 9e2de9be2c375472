import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface FiguresProps {
  figures: { label: string; value: string }[];
  variant: 'strong' | 'heading' | 'title';
}

/** A few numbers side by side, each above its label. */
export function Figures({ figures, variant }: FiguresProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow"
        >
          <Text variant={variant}>{value}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
