import type { WorkoutSession } from '@lovage/content/wellness';
import { router } from 'expo-router';
import { startRun } from '@/lib/workouts/run';
import { resumeWorkout, useWorkoutStore } from '@/store/workout';

/** Opens the player already running. A session under way is resumed, never replaced. */
export function startWorkout(session: WorkoutSession): void {
  const { run } = useWorkoutStore.getState();

  if (run) {
    resumeWorkout();
    router.dismissTo(`/workouts/${run.session.id}`);
  } else {
    useWorkoutStore.setState({ run: startRun(session, Date.now()) });
    router.navigate(`/workouts/${session.id}`, { dangerouslySingular: true });
  }
}
