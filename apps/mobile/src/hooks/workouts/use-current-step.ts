import { localize } from '@lovage/content';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '@/i18n/use-language';
import { stepAt, type Step } from '@/lib/workouts/intervals';
import { secondOf, type WorkoutRun } from '@/lib/workouts/run';
import { useClock } from '../use-clock';
import { useCue } from './use-cue';

/** Follows a run by the clock, and cues each step that it arrives at. */
export function useCurrentStep(
  run: WorkoutRun,
  onEnd: () => void,
): Step | undefined {
  const language = useLanguage();
  const cue = useCue();
  const second = useClock((now) => secondOf(run, now));
  const step = stepAt(run.session.intervals, second);

  const arrive = useEffectEvent(() => {
    if (step) cue(localize(step.interval.label, language));
    else onEnd();
  });
  useEffect(() => arrive(), [step?.number]);

  return step;
}
