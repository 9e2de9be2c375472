import type { Recipe } from '@lovage/content';
import {
  deleteCookTimer,
  deleteTimersBefore,
  listCookTimers,
  saveCookTimer,
} from '@/db/cook-timers';
import {
  isRunning,
  secondsLeft,
  togglePause,
  type CookTimer,
} from '@/lib/recipes/cook-timer';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { useClock } from '../use-clock';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

export type TimedStep = Omit<CookTimer, 'endsAt' | 'pausedAt'>;

interface StepTimer {
  seconds: number;
  isStarted: boolean;
  isRunning: boolean;
  startOrPause(): void;
  reset(): void;
}

/** The timers of every recipe, the first to end first. */
export function useCookTimers(): CookTimer[] {
  return useLiveQuery(['cookTimers'], listCookTimers);
}

export function useStepTimer(
  timedStep: TimedStep,
  fullSeconds: number,
): StepTimer {
  const write = useWrite();
  const { request } = useNotificationPermission();
  const timer = useCookTimers().find(
    ({ recipeId, step }) =>
      recipeId === timedStep.recipeId && step === timedStep.step,
  );

  return {
    seconds: useClock((now) => (timer ? secondsLeft(timer, now) : fullSeconds)),
    isStarted: timer !== undefined,
    isRunning: timer !== undefined && isRunning(timer),
    startOrPause() {
      const now = Date.now();
      const next = timer
        ? togglePause(timer, now)
        : { ...timedStep, endsAt: now + fullSeconds * 1000, pausedAt: null };
      write((db) => saveCookTimer(db, next), request);
    },
    reset() {
      if (timer) write((db) => deleteCookTimer(db, timer));
    },
  };
}

/** Stops the timers of a finished recipe. The last step's runs on, since that step may be a wait. */
export function useStopEarlierTimers(): (recipe: Recipe) => void {
  const write = useWrite();
  return ({ id, stepDetails }) =>
    write((db) => deleteTimersBefore(db, id, stepDetails.length));
}
