import { productUnits } from '@lovage/shared';
import {
  bigint,
  doublePrecision,
  integer,
  pgTable,
  text,
  varchar,
} from 'drizzle-orm/pg-core';

export const products = pgTable('products', {
  /** The barcode, padded with zeros to 14 digits. */
  gtin: text().primaryKey(),
  name: text().notNull(),
  quantity: doublePrecision(),
  unit: text({ enum: productUnits }),
});

/** rate-limiter-flexible expects these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
