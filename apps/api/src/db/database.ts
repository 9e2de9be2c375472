import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));
const connectionTimeoutMillis = 5000;

/** Brings the database up to date and opens a pool on it. */
export async function openDatabase(
  connectionString: string,
  logger: Logger,
): Promise<Database> {
  await migrateAlone(connectionString);

  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis });
  // Without a listener, a restart of PostgreSQL would end this process.
  pool.on('error', ({ message }) =>
    logger.warn({ reason: message }, 'Lost a database connection'),
  );
  return drizzle(pool);
}

/** Copies that start together take turns. Ending the connection frees the lock. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis });
  await client.connect();
  try {
    await client.query(
      `select pg_advisory_lock(hashtext('lovage migrations'))`,
    );
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
