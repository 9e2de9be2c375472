import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from './text';

interface BannerProps {
  message: string;
  action: string;
  onPress(): void;
}

export function Banner({ message, action, onPress }: BannerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${message} ${action}`}
      onPress={() => onPress()}
      className="gap-1 rounded-control bg-sand px-4 py-3 active:opacity-70"
    >
      <Text variant="small">{message}</Text>
      <Text variant="label" className="underline">
        {action}
      </Text>
    </Pressable>
  );
}
