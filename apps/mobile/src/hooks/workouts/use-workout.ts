import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addWorkoutLog } from '@/db/workout-logs';
import { logOf, type WorkoutRun } from '@/lib/workouts/run';
import type { NewWorkoutLog } from '@/lib/workouts/workout-log';
import { endWorkout, useWorkoutStore } from '@/store/workout';
import { useWrite } from '../use-write';
import { useCue } from './use-cue';

export interface WorkoutResult {
  durationSec: number;
  isSaved: boolean;
  saveAgain(): void;
}

interface Workout {
  /** Set while this session is under way. */
  run: WorkoutRun | null;
  /** Set once it is finished. */
  result: WorkoutResult | null;
  finish(): void;
}

export function useWorkout(sessionId: string): Workout {
  const { t } = useTranslation();
  const write = useWrite();
  const cue = useCue();
  const [result, setResult] = useState<WorkoutResult | null>(null);
  const run = useWorkoutStore((state) =>
    state.run?.session.id === sessionId ? state.run : null,
  );

  function save(log: NewWorkoutLog): void {
    const isSaved = write((db) => addWorkoutLog(db, log));
    setResult({
      durationSec: log.durationSec,
      isSaved,
      saveAgain: () => save(log),
    });
  }

  /** Takes the run out of the store first, so that it can be logged only once. */
  function finish(): void {
    const finished = useWorkoutStore.getState().run;
    if (!finished) return;
    endWorkout();
    save(logOf(finished));
    cue(t('workouts.finished'));
  }

  return { run, result, finish };
}
