import type { Day } from '../time/days';

export interface NewWorkoutLog {
  sessionId: string;
  completedAt: string;
  date: Day;
  durationSec: number;
}

export interface WorkoutLog extends NewWorkoutLog {
  id: number;
}
