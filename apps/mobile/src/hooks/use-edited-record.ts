import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { Database } from '@/db/database';
import { useStorage } from './use-storage';

/** Undefined for a new record, and 'gone' for an id that names none. */
export type Edited<Record> = Record | undefined | 'gone';

/**
 * The record that the route's `id` names, as it was when the editor opened.
 * It isn't live, so the editor stays whole while it deletes the record and closes.
 */
export function useEditedRecord<Record>(
  find: (db: Database, id: number) => Record | undefined,
): Edited<Record> {
  const { db } = useStorage();
  const { id } = useLocalSearchParams<{ id?: string }>();

  return useMemo(
    () => (id === undefined ? undefined : (find(db, Number(id)) ?? 'gone')),
    [db, find, id],
  );
}
