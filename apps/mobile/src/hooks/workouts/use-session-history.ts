import { useTranslation } from 'react-i18next';
import {
  addWorkoutLog,
  deleteWorkoutLog,
  listWorkoutLogs,
} from '@/db/workout-logs';
import type { WorkoutLog } from '@/lib/workouts/workout-log';
import { showToast } from '@/store/toast';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

interface SessionHistory {
  logs: WorkoutLog[];
  remove(log: WorkoutLog): void;
}

export function useSessionHistory(sessionId: string): SessionHistory {
  const { t } = useTranslation();
  const write = useWrite();
  const logs = useLiveQuery(['workoutLogs'], listWorkoutLogs, sessionId);

  function remove(log: WorkoutLog): void {
    const undo = (): boolean => write((db) => addWorkoutLog(db, log));
    write(
      (db) => deleteWorkoutLog(db, log.id),
      () => showToast(t('workouts.history.deleted'), undo),
    );
  }

  return { logs, remove };
}
