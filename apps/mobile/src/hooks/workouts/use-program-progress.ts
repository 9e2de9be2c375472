import { workoutSessions } from '@lovage/content/wellness';
import type { Database } from '@/db/database';
import { listFinishedSessionIds } from '@/db/workout-logs';
import { programProgress, type ProgramProgress } from '@/lib/workouts/program';
import { useLiveQuery } from '../use-live-query';

function readProgress(db: Database): ProgramProgress {
  return programProgress(workoutSessions, listFinishedSessionIds(db));
}

export function useProgramProgress(): ProgramProgress {
  return useLiveQuery(['workoutLogs'], readProgress);
}
