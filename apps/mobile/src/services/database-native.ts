import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from '@/db/database';
import { cached } from '@/lib/cached';

let database: Database | undefined;

/**
 * Opens once, though Android mounts the app anew for a launcher shortcut. A second
 * handle would share the connection, which dies when the first is garbage collected.
 */
export async function openNativeDatabase(): Promise<Database> {
  database ??= connect();
  return database;
}

function connect(): Database {
  const client = openDatabaseSync('lovage.db');
  // Drizzle prepares a statement for each query, and neither library ever frees one.
  client.prepareSync = cached(client.prepareSync.bind(client));
  return drizzle(client);
}
