import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { Database } from './database';
import migrations from './migrations/migrations';

/** Pending migrations run in one transaction, so a failure leaves the file as it was. */
export async function migrateDatabase(db: Database): Promise<void> {
  // Despite its type, this migrator only needs a synchronous SQLite driver.
  await migrate(db as ExpoSQLiteDatabase, migrations);

  // Only now: a migration that rebuilds a table would otherwise cascade its deletes.
  db.run(sql`PRAGMA foreign_keys = ON`);
}
