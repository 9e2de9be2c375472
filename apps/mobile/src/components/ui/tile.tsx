import type { Tint } from '@lovage/content';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

export const tintClasses: Record<Tint, string> = {
  sage: 'bg-sage',
  sand: 'bg-sand',
  clay: 'bg-clay',
  sky: 'bg-sky',
};

/** A tinted square behind an icon or a recipe's picture. */
export function Tile({
  tint,
  size = 44,
  children,
}: PropsWithChildren<{ tint: Tint; size?: number }>): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-control ${tintClasses[tint]}`}
      style={{ width: size, height: size }}
    >
      {children}
    </View>
  );
}
