import type { WorkoutSession } from '@lovage/content/wellness';
import { dayOf } from '../time/days';
import { stepAt, totalSeconds } from './intervals';
import type { NewWorkoutLog } from './workout-log';

/** A session under way. It stores times and counts no ticks, so it is right after the phone was locked. */
export interface WorkoutRun {
  session: WorkoutSession;
  /** When it was last started, paused, resumed or skipped. */
  changedAt: number;
  /** How far into the session it was at that moment. */
  positionMs: number;
  skippedMs: number;
  isPaused: boolean;
}

export function startRun(session: WorkoutSession, now: number): WorkoutRun {
  return {
    session,
    changedAt: now,
    positionMs: 0,
    skippedMs: 0,
    isPaused: false,
  };
}

export function pauseRun(run: WorkoutRun, now: number): WorkoutRun {
  return { ...advance(run, now), isPaused: true };
}

export function resumeRun(run: WorkoutRun, now: number): WorkoutRun {
  return { ...advance(run, now), isPaused: false };
}

export function skipInterval(run: WorkoutRun, now: number): WorkoutRun {
  const second = secondOf(run, now);
  const step = stepAt(run.session.intervals, second);
  if (!step) return run;

  const current = advance(run, now);
  const endMs = (second + step.secondsLeft) * 1000;
  return {
    ...current,
    positionMs: endMs,
    skippedMs: current.skippedMs + endMs - current.positionMs,
  };
}

/** How many whole seconds into the session the run is. */
export function secondOf(run: WorkoutRun, now: number): number {
  return Math.floor(advance(run, now).positionMs / 1000);
}

/** The record of a run that has reached its end, however long ago that was. */
export function logOf(run: WorkoutRun): NewWorkoutLog {
  const totalMs = totalSeconds(run.session.intervals) * 1000;
  const end = new Date(run.changedAt + totalMs - run.positionMs);

  return {
    sessionId: run.session.id,
    completedAt: end.toISOString(),
    date: dayOf(end),
    durationSec: Math.round((totalMs - run.skippedMs) / 1000),
  };
}

function advance(run: WorkoutRun, now: number): WorkoutRun {
  // The phone's clock can be set back.
  const passedMs = run.isPaused ? 0 : Math.max(0, now - run.changedAt);
  return { ...run, changedAt: now, positionMs: run.positionMs + passedMs };
}
