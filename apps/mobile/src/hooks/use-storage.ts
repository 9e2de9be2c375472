import { createContext } from 'react';
import type { Storage } from '@/db/storage';
import { useProvided } from './use-provided';

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  return useProvided(StorageContext);
}
