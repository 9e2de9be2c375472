import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/db/database';

export async function openNativeDatabase(): Promise<Database> {
  return drizzle(await openDatabaseAsync('lovage.db'));
}
