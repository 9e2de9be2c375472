import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Records } from '@/lib/backup/records';
import { tableNames, type Database } from './database';
import * as tables from './schema';

export function readAllRecords(db: Database): Record<string, object[]> {
  return Object.fromEntries(
    tableNames.map((name) => [name, db.select().from(tables[name]).all()]),
  );
}

/** Needs a transaction. Photos don't travel with the records, so no supplement keeps one. */
export function replaceAllRecords(db: Database, records: Records): void {
  // References are then checked at the commit, and the tables can fill in any order.
  db.run(sql`PRAGMA defer_foreign_keys = ON`);
  emptyTables(db);
  for (const name of tableNames) insertRows(db, tables[name], records[name]);
  db.update(tables.supplements).set({ photoUri: null }).run();
}

export function deleteAllRecords(db: Database): void {
  // Zeroes the rows as they go. It answers with a row, which `run` would leave half read on the phone.
  db.all(sql`PRAGMA secure_delete = ON`);
  emptyTables(db);
  db.run(sql`DELETE FROM sqlite_sequence`);
}

/**
 * Rewrites the file without its free pages, where rows deleted earlier can still be read.
 * SQLite refuses inside a transaction, and while any statement is only half read.
 */
export function eraseDeletedRecords(db: Database): void {
  db.run(sql`VACUUM`);
}

function emptyTables(db: Database): void {
  for (const name of tableNames) db.delete(tables[name]).run();
}

/** SQLite unpacks the rows from one JSON text, which spares binding a million values one by one. */
function insertRows(
  db: Database,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): void {
  const keys = Object.keys(getTableColumns(table));
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const values = keys.map((_, index) => `value ->> '$[${index}]'`).join(', ');

  db.insert(table)
    .select(sql`SELECT ${sql.raw(values)} FROM json_each(${json})`)
    .run();
}
