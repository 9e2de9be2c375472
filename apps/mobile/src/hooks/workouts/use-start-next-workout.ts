import { useCallback } from 'react';
import { startWorkout } from './start-workout';
import { useProgramProgress } from './use-program-progress';

export function useStartNextWorkout(): () => void {
  const { next } = useProgramProgress();
  return useCallback(() => startWorkout(next), [next]);
}
