import { useState } from 'react';
import { chartedSymptoms, earlierSymptomNames } from '@/db/log-entries';
import type { DailyValue } from '@/lib/charts/series';
import { distinctNames, severitiesOf, suggestNames } from '@/lib/logs/symptoms';
import { useToday } from '../use-clock';
import { useLiveQuery } from '../use-live-query';

interface SymptomChart {
  names: string[];
  /** The latest symptom, until another is chosen. */
  chosen: string;
  choose(name: string): void;
  values: DailyValue[];
}

export function useSymptomChart(): SymptomChart {
  const days = useLiveQuery(['logEntries'], chartedSymptoms, useToday());
  const [wanted, choose] = useState('');

  const names = distinctNames(days.map(({ name }) => name));
  const chosen = names.includes(wanted) ? wanted : (names[0] ?? '');

  return {
    names,
    chosen,
    choose,
    values: severitiesOf(days, chosen),
  };
}

export function useSymptomSuggestions(typed: string): string[] {
  const earlier = useLiveQuery(['logEntries'], earlierSymptomNames);
  return suggestNames(earlier, typed);
}
