import type { Meditation } from '@lovage/content/wellness';
import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { MeditationPlayer } from '@/hooks/meditations/use-meditation-player';
import { secondsLeft } from '@/lib/meditations/timeline';
import { formatCountdown } from '@/lib/time/countdown';
import { usePalette } from '@/theme/use-palette';
import { Text } from '../ui/text';

const swipes = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  meditation: Meditation;
  player: MeditationPlayer;
}

/** A screen reader gets the view around the slider, which speaks in minutes and moves by whole jumps. */
export function SeekBar({ meditation, player }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? player.positionSec;
  const elapsed = formatCountdown(shownSec);
  const total = formatCountdown(meditation.durationSec);
  const left = formatCountdown(secondsLeft(meditation, shownSec));

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('meditations.position')}
        aria-valuemin={0}
        aria-valuemax={meditation.durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('meditations.positionValue', { elapsed, total })}
        accessibilityActions={swipes}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment') player.jumpForward();
          if (actionName === 'decrement') player.jumpBack();
        }}
      >
        <View aria-hidden>
          <Slider
            testID="slider"
            tapToSeek
            step={1}
            maximumValue={meditation.durationSec}
            value={player.positionSec}
            onSlidingStart={setDraggedSec}
            // A keyboard moves the thumb without a drag.
            onValueChange={draggedSec === null ? player.seekTo : setDraggedSec}
            onSlidingComplete={(second) => {
              setDraggedSec(null);
              player.seekTo(second);
            }}
            thumbTintColor={palette.ink}
            minimumTrackTintColor={palette.ink}
            // Android draws this part of the track translucent.
            maximumTrackTintColor={
              Platform.OS === 'android' ? palette.muted : palette.divider
            }
            style={{ height: 44 }}
          />
        </View>
      </View>
      <View className="flex-row justify-between">
        <Text variant="small" tone="muted" isTabular>
          {elapsed}
        </Text>
        <Text variant="small" tone="muted" isTabular>
          {t('meditations.timeLeft', { time: left })}
        </Text>
      </View>
    </View>
  );
}
