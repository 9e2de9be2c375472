import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/use-palette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Shape,
  size = 20,
  color = 'ink',
  isFilled = false,
}: IconProps): ReactNode {
  const value = usePalette()[color];
  return (
    <Shape
      aria-hidden
      size={size}
      color={value}
      fill={isFilled ? value : 'none'}
    />
  );
}
