import type { MealTime } from '../plan/plan-slot';
import type { Portion } from './portion';

/** It holds times rather than a count, so it is right after the phone slept or the app was closed. */
export interface CookTimer extends Portion {
  recipeId: string;
  step: number;
  /** The planned meal that is being cooked. */
  mealTime: MealTime | null;
  endsAt: number;
  pausedAt: number | null;
}

export function secondsLeft(
  { endsAt, pausedAt }: CookTimer,
  now: number,
): number {
  return Math.max(0, Math.ceil((endsAt - (pausedAt ?? now)) / 1000));
}

export function isRunning(timer: CookTimer): boolean {
  return timer.pausedAt === null;
}

export function togglePause(timer: CookTimer, now: number): CookTimer {
  return timer.pausedAt === null
    ? { ...timer, pausedAt: now }
    : { ...timer, pausedAt: null, endsAt: timer.endsAt + now - timer.pausedAt };
}
