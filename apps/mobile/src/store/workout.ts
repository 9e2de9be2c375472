import { create } from 'zustand';
import {
  pauseRun,
  resumeRun,
  skipInterval,
  type WorkoutRun,
} from '@/lib/workouts/run';

/** The one session under way. It is kept out of the route, so that no link can start one. */
export const useWorkoutStore = create<{ run: WorkoutRun | null }>(() => ({
  run: null,
}));

export function pauseWorkout(): void {
  changeRun(pauseRun);
}

export function resumeWorkout(): void {
  changeRun(resumeRun);
}

export function skipWorkoutInterval(): void {
  changeRun(skipInterval);
}

export function endWorkout(): void {
  useWorkoutStore.setState({ run: null });
}

function changeRun(change: (run: WorkoutRun, now: number) => WorkoutRun): void {
  useWorkoutStore.setState(({ run }) => ({
    run: run && change(run, Date.now()),
  }));
}
