import { useMemo, useSyncExternalStore } from 'react';
import type { Database, TableName } from '@/db/database';
import { useStorage } from './use-storage';

type Primitive = string | number | boolean | null | undefined;

/** Runs a query, and again whenever one of the tables it reads, or an argument, changes. */
export function useLiveQuery<Args extends Primitive[], Result>(
  tables: TableName[],
  query: (db: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const storage = useStorage();
  const version = useSyncExternalStore(storage.subscribe, () =>
    storage.versionOf(tables),
  );

  return useMemo(
    () => query(storage.db, ...args),
    // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the version stands for the rows, which lint can't see
    [storage, version, query, ...args],
  );
}
