import { integer } from 'drizzle-orm/sqlite-core';

/** Never reused, so an old reminder or link can't open a newer record. */
export const rowId = () => integer().primaryKey({ autoIncrement: true });

export const flag = () => integer({ mode: 'boolean' }).notNull();
