import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { entryTypes } from '@/lib/logs/entry';
import { rowId } from './columns';

export const logEntries = sqliteTable(
  'logEntries',
  {
    id: rowId(),
    type: text({ enum: entryTypes }).notNull(),
    at: text().notNull(),
    /** The local day and time of `at`, kept so that they stay put after a flight. */
    date: text().notNull(),
    time: text().notNull(),
    value: real(),
    unit: text(),
    text: text(),
    /** Sleep only, from 1 to 5. */
    quality: integer(),
  },
  (table) => [
    index('logEntriesByTypeAndDate').on(table.type, table.date, table.time),
  ],
);
