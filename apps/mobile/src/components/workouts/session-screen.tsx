import { workoutSessions } from '@lovage/content/wellness';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkout } from '@/hooks/workouts/use-workout';
import { GoneScreen } from '../ui/gone-screen';
import { SessionOverview } from './session-overview';
import { SessionPlayer } from './session-player';
import { SessionResult } from './session-result';

export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { run, result, finish } = useWorkout(id);
  const session = workoutSessions.find((candidate) => candidate.id === id);

  if (!session) return <GoneScreen />;
  if (run) return <SessionPlayer run={run} onEnd={finish} />;
  if (result) return <SessionResult session={session} result={result} />;
  return <SessionOverview session={session} />;
}
