import { createContext } from 'react';
import { updateSettings } from '@/db/settings';
import type { Settings } from '@/lib/settings/settings';
import { useProvided } from './use-provided';
import { useWrite } from './use-write';

/** Null until the notice is accepted. */
export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const write = useWrite();
  return (changes) => write((db) => updateSettings(db, changes));
}
