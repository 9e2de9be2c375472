import { localize } from '@lovage/content';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/hooks/go-back';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useCurrentStep } from '@/hooks/workouts/use-current-step';
import { useLanguage } from '@/i18n/use-language';
import { formatCountdown } from '@/lib/time/countdown';
import type { Step } from '@/lib/workouts/intervals';
import type { WorkoutRun } from '@/lib/workouts/run';
import {
  endWorkout,
  pauseWorkout,
  resumeWorkout,
  skipWorkoutInterval,
} from '@/store/workout';
import { NoticeLine } from '../notice/notice-line';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { IconButton } from '../ui/icon-button';
import { rowClasses, RowText } from '../ui/row';
import { ScreenFrame } from '../ui/screen-frame';
import { FullHeightBody } from '../ui/full-height-body';
import { StepHeader } from '../ui/step-header';
import { Text } from '../ui/text';
import { IntervalRing } from './interval-ring';

interface SessionPlayerProps {
  run: WorkoutRun;
  onEnd(): void;
}

export function SessionPlayer({ run, onEnd }: SessionPlayerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const step = useCurrentStep(run, onEnd);

  useKeepAwake();
  useLeaveGuard(true, t('workouts.leave', { returnObjects: true }));
  // A run doesn't outlive its player.
  useEffect(() => endWorkout, []);

  if (!step) return null;

  return (
    <ScreenFrame
      header={
        <StepHeader step={step.number} total={run.session.intervals.length}>
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        </StepHeader>
      }
      footer={<Controls isPaused={run.isPaused} />}
    >
      <FullHeightBody>
        <IntervalRing key={step.number} step={step} isPaused={run.isPaused} />
        <View className="grow gap-2">
          <Text role="heading" variant="title" className="text-center">
            {localize(step.interval.label, language)}
          </Text>
          <Text className="text-center">
            {localize(step.interval.howTo, language)}
          </Text>
        </View>
        <View>
          <ComingUp step={step} />
          <NoticeLine />
        </View>
      </FullHeightBody>
    </ScreenFrame>
  );
}

/** A rest is the time to read how the next exercise goes. */
function ComingUp({ step: { interval, next } }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View accessible className={`${rowClasses} border-t`}>
      {next ? (
        <>
          <RowText
            title={t('workouts.coming', {
              exercise: localize(next.label, language),
            })}
            detail={
              interval.kind === 'rest'
                ? localize(next.howTo, language)
                : undefined
            }
          />
          <Text variant="label">{formatCountdown(next.seconds)}</Text>
        </>
      ) : (
        <RowText title={t('workouts.last')} />
      )}
    </View>
  );
}

function Controls({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();

  return (
    <ButtonPair>
      <Button
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'workouts.resume' : 'workouts.pause')}
        onPress={isPaused ? resumeWorkout : pauseWorkout}
      />
      <Button
        variant="quiet"
        icon={SkipForward}
        label={t('workouts.skip')}
        onPress={skipWorkoutInterval}
      />
    </ButtonPair>
  );
}
