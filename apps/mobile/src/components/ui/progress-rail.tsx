import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '@/theme/use-palette';

interface ProgressRailProps {
  /** From 0 to 1. */
  share: number;
  color?: 'ink' | 'positive' | 'water';
}

/** Hidden from screen readers: the figure it draws always stands beside it as text. */
export function ProgressRail({
  share,
  color = 'ink',
}: ProgressRailProps): ReactNode {
  const backgroundColor = usePalette()[color];
  const percent = Math.min(1, Math.max(0, share)) * 100;
  // Reanimated skips the motion when the phone is set to reduce it.
  const width = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%` as const) }),
    [percent],
  );

  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-divider">
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor }, width]}
      />
    </View>
  );
}
