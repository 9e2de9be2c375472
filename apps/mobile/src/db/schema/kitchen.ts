import { aisles, meals, units } from '@lovage/content';
import {
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { MealTime } from '@/lib/plan/plan-slot';
import { flag, rowId } from './columns';

const portionColumns = () => ({
  recipeId: text().notNull(),
  servings: real().notNull(),
  proteinBoost_g: integer().notNull(),
});

const groceryColumns = () => ({
  id: rowId(),
  name: text().notNull(),
  canonicalKey: text(),
  qty: real().notNull(),
  unit: text({ enum: units }).notNull(),
});

export const favorites = sqliteTable('favorites', {
  recipeId: text().primaryKey(),
  createdAt: text().notNull(),
});

export const cookTimers = sqliteTable(
  'cookTimers',
  {
    ...portionColumns(),
    step: integer().notNull(),
    mealTime: text({ mode: 'json' }).$type<MealTime>(),
    /** Milliseconds since 1970, as is `pausedAt`. */
    endsAt: integer().notNull(),
    pausedAt: integer(),
  },
  (table) => [primaryKey({ columns: [table.recipeId, table.step] })],
);

export const planSlots = sqliteTable(
  'planSlots',
  {
    id: rowId(),
    date: text().notNull(),
    meal: text({ enum: meals }).notNull(),
    ...portionColumns(),
    takenFromPantry: flag().default(false),
  },
  (table) => [uniqueIndex('planSlotsByDateAndMeal').on(table.date, table.meal)],
);

export const pantryItems = sqliteTable('pantryItems', {
  ...groceryColumns(),
  barcode: text(),
  updatedAt: text().notNull(),
});

export const shoppingItems = sqliteTable('shoppingItems', {
  ...groceryColumns(),
  aisle: text({ enum: aisles }).notNull(),
  checked: flag().default(false),
  source: text({ enum: ['plan', 'manual'] }).notNull(),
  missingByRecipe: text({ mode: 'json' })
    .$type<Record<string, number>>()
    .notNull()
    .default({}),
});
