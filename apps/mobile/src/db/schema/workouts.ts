import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { rowId } from './columns';

export const workoutLogs = sqliteTable('workoutLogs', {
  id: rowId(),
  sessionId: text().notNull(),
  completedAt: text().notNull(),
  date: text().notNull(),
  durationSec: integer().notNull(),
});
