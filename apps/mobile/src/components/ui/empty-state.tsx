import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Tile } from './tile';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <Tile tint="sage" size={64}>
        <Icon icon={icon} size={28} />
      </Tile>
      <Text role="heading" variant="strong" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
