import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { journalKinds } from '@/lib/journal/journal-entry';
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
    kind: text({ enum: journalKinds }).notNull(),
    date: text().notNull(),
    gratitude: text(),
    reflection: text(),
    body: text().notNull(),
  },
  (table) => [index('journalEntriesByDate').on(table.date)],
);
