import { readChangeCounts, startCountingChanges } from './change-counts';
import type { Database, TableName } from './database';
import { migrateDatabase } from './migrate';

/** The database, and the one way in which screens, reminders and widgets learn of a write. */
export interface Storage {
  /** For reading. A change made outside `write` is announced to nobody. */
  db: Database;
  /** Runs a synchronous change as one transaction, then tells the listeners. */
  write<Result>(change: (db: Database) => Result): Result;
  subscribe(listener: () => void): () => void;
  /** A number that grows whenever one of the tables changes. */
  versionOf(tables: TableName[]): number;
}

export async function openStorage(db: Database): Promise<Storage> {
  await migrateDatabase(db);
  startCountingChanges(db);

  const listeners = new Set<() => void>();
  let counts = readChangeCounts(db);

  return {
    db,
    write(change) {
      const result = db.transaction(change);
      counts = readChangeCounts(db);
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    versionOf: (tables) =>
      tables.reduce((sum, table) => sum + (counts.get(table) ?? 0), 0),
  };
}
