import { desc, eq } from 'drizzle-orm';
import type { NewWorkoutLog, WorkoutLog } from '@/lib/workouts/workout-log';
import type { Database } from './database';
import { workoutLogs } from './schema';

/** Oldest first, with a session once for each time it was finished. */
export function listFinishedSessionIds(db: Database): string[] {
  return db
    .select({ sessionId: workoutLogs.sessionId })
    .from(workoutLogs)
    .orderBy(workoutLogs.completedAt, workoutLogs.id)
    .all()
    .map(({ sessionId }) => sessionId);
}

/** Newest first. */
export function listWorkoutLogs(db: Database, sessionId: string): WorkoutLog[] {
  return db
    .select()
    .from(workoutLogs)
    .where(eq(workoutLogs.sessionId, sessionId))
    .orderBy(desc(workoutLogs.completedAt))
    .all();
}

export function addWorkoutLog(db: Database, log: NewWorkoutLog): void {
  db.insert(workoutLogs).values(log).run();
}

export function deleteWorkoutLog(db: Database, id: number): void {
  db.delete(workoutLogs).where(eq(workoutLogs.id, id)).run();
}
