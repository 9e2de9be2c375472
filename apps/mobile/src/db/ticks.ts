import { between, count } from 'drizzle-orm';
import { firstChartedDay, type DailyValue } from '@/lib/charts/series';
import type { Tick } from '@/lib/routines/checklist';
import type { Day } from '@/lib/time/days';
import type { Database } from './database';
import { habitChecks, supplementDoses } from './schema';

const sources = {
  supplementDoses: { table: supplementDoses, id: supplementDoses.supplementId },
  habitChecks: { table: habitChecks, id: habitChecks.habitId },
};

export type TickTable = keyof typeof sources;

export function ticksBetween(
  db: Database,
  name: TickTable,
  first: Day,
  last: Day,
): Tick[] {
  const { table, id } = sources[name];
  return db
    .select({ id, date: table.date })
    .from(table)
    .where(between(table.date, first, last))
    .all();
}

export function chartedTicks(
  db: Database,
  name: TickTable,
  today: Day,
): DailyValue[] {
  const { table } = sources[name];
  return db
    .select({ date: table.date, value: count() })
    .from(table)
    .where(between(table.date, firstChartedDay(today), today))
    .groupBy(table.date)
    .all();
}
