import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useStepTimer, type TimedStep } from '@/hooks/recipes/use-cook-timers';
import { useServices } from '@/hooks/use-services';
import { formatCountdown } from '@/lib/time/countdown';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function StepTimer({
  timedStep,
  fullSeconds,
}: {
  timedStep: TimedStep;
  fullSeconds: number;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { permission } = useNotificationPermission();
  const { seconds, isStarted, isRunning, startOrPause, reset } = useStepTimer(
    timedStep,
    fullSeconds,
  );

  return (
    <>
      <View className="flex-row items-center gap-2 rounded-panel bg-fill py-4 pl-5 pr-4">
        <Text
          role="timer"
          variant="display"
          isTabular
          maxFontSizeMultiplier={1}
          className="flex-1"
        >
          {formatCountdown(seconds)}
        </Text>
        {isStarted && (
          <IconButton
            icon={RotateCcw}
            label={t('cook.timer.reset')}
            onPress={reset}
          />
        )}
        <IconButton
          variant="primary"
          isFilled
          icon={isRunning ? Pause : Play}
          label={t(isRunning ? 'cook.timer.pause' : 'cook.timer.start')}
          onPress={startOrPause}
        />
      </View>
      {isRunning && permission === 'denied' && (
        <Banner
          message={t('cook.timer.silent')}
          action={t('common.openSettings')}
          onPress={device.openSettings}
        />
      )}
    </>
  );
}
