import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { formatCountdown } from '@/lib/time/countdown';
import type { Step } from '@/lib/workouts/intervals';
import { usePalette } from '@/theme/use-palette';
import { Text } from '../ui/text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const circle = { cx: 50, cy: 50, r: 47, strokeWidth: 4, fill: 'none' };
const circumference = 2 * Math.PI * circle.r;

/** A lower window gets a smaller ring, which leaves room for the exercise and what comes next. */
const tallWindowHeight = 740;

interface IntervalRingProps {
  step: Step;
  isPaused: boolean;
}

export function IntervalRing({ step, isPaused }: IntervalRingProps): ReactNode {
  const { t } = useTranslation();
  const isWindowTall = useWindowDimensions().height >= tallWindowHeight;
  const { kind } = step.interval;
  const kindName = kind === 'rest' ? null : t(`workouts.kinds.${kind}`);
  const note = isPaused ? t('workouts.paused') : kindName;

  return (
    <View
      className={`items-center justify-center self-center ${isWindowTall ? 'my-3 size-[264px]' : 'size-[176px]'}`}
    >
      <View aria-hidden className="absolute size-full">
        <Arc step={step} isPaused={isPaused} />
      </View>
      <Text role="timer" variant="display" isTabular>
        {formatCountdown(step.secondsLeft)}
      </Text>
      {note !== null && (
        <Text variant="label" tone="muted" className="px-6 text-center">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Sweeps one second at a time. With Reduce Motion, Reanimated makes each sweep a step. */
function Arc({ step, isPaused }: IntervalRingProps): ReactNode {
  const palette = usePalette();
  const { secondsLeft } = step;
  const { kind, seconds } = step.interval;
  const shareLeft = useSharedValue(secondsLeft / seconds);

  useEffect(() => {
    if (isPaused) return;
    const sweep = { duration: 1000, easing: Easing.linear };
    shareLeft.set(withTiming((secondsLeft - 1) / seconds, sweep));
    return () => cancelAnimation(shareLeft);
  }, [isPaused, seconds, secondsLeft, shareLeft]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shareLeft.get()),
  }));

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Circle {...circle} stroke={palette.divider} />
      <G transform="rotate(-90 50 50)">
        <AnimatedCircle
          {...circle}
          stroke={kind === 'rest' ? palette.water : palette.positive}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
