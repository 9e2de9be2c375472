import { sql } from 'drizzle-orm';
import { tableNames, type Database, type TableName } from './database';

/**
 * Has SQLite count the changes to each table, cascades included, so that no
 * writer has to say what it touched. TEMP objects never reach the file.
 */
export function startCountingChanges(db: Database): void {
  db.run(
    sql`CREATE TEMP TABLE IF NOT EXISTS changeCounts (name TEXT PRIMARY KEY, count INTEGER)`,
  );

  for (const name of tableNames) {
    db.run(sql`INSERT OR IGNORE INTO changeCounts VALUES (${name}, 0)`);
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      db.run(
        sql.raw(`
          CREATE TEMP TRIGGER IF NOT EXISTS ${name}_${event} AFTER ${event} ON main.${name}
          BEGIN UPDATE changeCounts SET count = count + 1 WHERE name = '${name}'; END`),
      );
    }
  }
}

export function readChangeCounts(db: Database): Map<TableName, number> {
  return new Map(
    db.values<[TableName, number]>(sql`SELECT name, count FROM changeCounts`),
  );
}
