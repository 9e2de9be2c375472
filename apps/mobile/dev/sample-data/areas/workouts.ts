import { workoutSessions } from '@lovage/content/wellness';
import type { Database } from '@/db/database';
import { addWorkoutLog } from '@/db/workout-logs';
import { momentOf, shiftDay, type Day } from '@/lib/time/days';
import { logOf, startRun } from '@/lib/workouts/run';

const sessionsDone = 4;

/** A session every other evening. */
export function fillWorkouts(db: Database, today: Day): void {
  workoutSessions.slice(0, sessionsDone).forEach((session, index) => {
    const day = shiftDay(today, 2 * (index - sessionsDone));
    const run = startRun(session, momentOf(day, '18:00').getTime());
    addWorkoutLog(db, logOf(run));
  });
}
