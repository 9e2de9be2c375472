export type Intent =
  | { kind: 'logWater'; ml: number }
  | { kind: 'markSupplementsTaken' }
  | { kind: 'startWorkout' }
  | { kind: 'daySummary' };
