import { useState } from 'react';
import { mondayOf, type Day } from '@/lib/time/days';
import { useToday } from '../use-clock';

export interface ShownWeek {
  monday: Day;
  /** Null goes back to following today. */
  show(monday: Day | null): void;
}

export function useShownWeek(): ShownWeek {
  const today = useToday();
  const [chosen, show] = useState<Day | null>(null);

  return { monday: chosen ?? mondayOf(today), show };
}
