import type { Nutrient } from '@lovage/shared';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { flag, rowId } from './columns';

const weekdays = () => text({ mode: 'json' }).$type<number[]>().notNull();

export const supplements = sqliteTable('supplements', {
  id: rowId(),
  name: text().notNull(),
  dose: text().notNull(),
  days: weekdays(),
  time: text().notNull(),
  nutrients: text({ mode: 'json' }).$type<Nutrient[]>().notNull(),
  /** Relative to the photo folder, whose own path changes with each iOS update. */
  photoUri: text(),
});

export const supplementDoses = sqliteTable(
  'supplementDoses',
  {
    id: rowId(),
    supplementId: integer()
      .notNull()
      .references(() => supplements.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    /** When it was ticked, which for a forgotten tick is after `date`. */
    takenAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('supplementDosesByDate').on(table.date, table.supplementId),
  ],
);

export const habits = sqliteTable('habits', {
  id: rowId(),
  name: text().notNull(),
  reminderTime: text().notNull(),
  days: weekdays(),
  createdAt: text().notNull(),
  archived: flag().default(false),
});

const habitId = () =>
  integer()
    .notNull()
    .references(() => habits.id, { onDelete: 'cascade' });

/** The days a habit had before they were changed, so that past streaks stay as they were. */
export const pastHabitSchedules = sqliteTable(
  'pastHabitSchedules',
  { habitId: habitId(), days: weekdays(), lastDate: text().notNull() },
  (table) => [primaryKey({ columns: [table.habitId, table.lastDate] })],
);

export const habitChecks = sqliteTable(
  'habitChecks',
  { habitId: habitId(), date: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.habitId, table.date] }),
    index('habitChecksByDate').on(table.date),
  ],
);
