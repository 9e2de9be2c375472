import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import * as tables from './schema';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type TableName = keyof typeof tables;

export const tableNames = Object.keys(tables) as TableName[];
