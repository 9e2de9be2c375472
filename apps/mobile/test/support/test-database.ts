import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { migrateDatabase } from '@/db/migrate';

/** Real SQLite in memory, as yet without tables unless `file` holds some. */
export async function openSqlite(file?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(file);
  return { sqlite, db: drizzle(sqlite) };
}

export async function createTestDatabase() {
  const { db } = await openSqlite();
  await migrateDatabase(db);
  return db;
}
