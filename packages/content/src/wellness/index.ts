export { meditations } from './meditations';
export { gratitudePrompts, reflectionPrompts } from './prompts';
export type {
  Caption,
  IntervalKind,
  Meditation,
  WorkoutInterval,
  WorkoutSession,
} from './types';
export { workoutSessions } from './workouts';
