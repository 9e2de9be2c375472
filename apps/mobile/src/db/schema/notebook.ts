import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { rowId } from './columns';

export const labResults = sqliteTable('labResults', {
  id: rowId(),
  test: text().notNull(),
  value: real().notNull(),
  unit: text().notNull(),
  refLow: real(),
  refHigh: real(),
  date: text().notNull(),
});

export const journalEntries = sqliteTable(
  'journalEntries',
  {
    id: rowId(),
    kind: text({ enum: ['daily', 'dream'] }).notNull(),
    date: text().notNull(),
    gratitude: text(),
    reflection: text(),
    body: text().notNull(),
  },
  (table) => [index('journalEntriesByDate').on(table.date)],
);
