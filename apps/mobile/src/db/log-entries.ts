import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { firstChartedDay, type DailyValue } from '@/lib/charts/series';
import {
  blankEntry,
  type EntryType,
  type LogEntry,
  type NewEntry,
} from '@/lib/logs/entry';
import { groupByDay, type History } from '@/lib/logs/history';
import type { SymptomDay } from '@/lib/logs/symptoms';
import type { Day } from '@/lib/time/days';
import type { Database } from './database';
import { logEntries } from './schema';

const total = sql<number>`total(${logEntries.value})`;
const symptomName = sql<string>`coalesce(${logEntries.text}, '')`;
const newestFirst = [
  desc(logEntries.date),
  desc(logEntries.time),
  desc(logEntries.id),
];

/** What a chart shows for a day's entries. */
const dailyValue: Record<EntryType, SQL<number>> = {
  symptom: sql`max(${logEntries.value})`,
  glucose: sql`avg(${logEntries.value})`,
  sleep: total,
  water: total,
  win: count(),
};

/** Names are offered from this many of the latest entries, so that the editor opens as fast after years. */
const searchedSymptoms = 2000;

function within(type: EntryType, first: Day, last: Day): SQL | undefined {
  return and(eq(logEntries.type, type), between(logEntries.date, first, last));
}

/** Adds an entry, or replaces the one with its id. Returns the id. */
export function saveEntry(db: Database, entry: NewEntry | LogEntry): number {
  return db
    .insert(logEntries)
    .values(entry)
    .onConflictDoUpdate({ target: logEntries.id, set: entry })
    .returning({ id: logEntries.id })
    .get().id;
}

/** Returns the entry's id. The caller checks the amount against `waterRange`. */
export function logWater(db: Database, ml: number, now: Date): number {
  return saveEntry(db, { ...blankEntry('water', now), value: ml });
}

export function deleteEntry(db: Database, id: number): void {
  db.delete(logEntries).where(eq(logEntries.id, id)).run();
}

export function findEntry(db: Database, id: number): LogEntry | undefined {
  return db.select().from(logEntries).where(eq(logEntries.id, id)).get();
}

/** In ml. */
export function waterTotalOn(db: Database, day: Day): number {
  return (
    db
      .select({ total })
      .from(logEntries)
      .where(within('water', day, day))
      .get()?.total ?? 0
  );
}

export function winsOn(db: Database, day: Day): LogEntry[] {
  return db
    .select()
    .from(logEntries)
    .where(within('win', day, day))
    .orderBy(...newestFirst)
    .all();
}

export function entryHistory(
  db: Database,
  type: EntryType,
  entryCount: number,
): History<LogEntry> {
  const entries = db
    .select()
    .from(logEntries)
    .where(eq(logEntries.type, type))
    .orderBy(...newestFirst)
    .limit(entryCount + 1)
    .all();

  return {
    days: groupByDay(entries.slice(0, entryCount)),
    hasMore: entries.length > entryCount,
  };
}

export function chartedEntries(
  db: Database,
  type: EntryType,
  today: Day,
): DailyValue[] {
  return db
    .select({ date: logEntries.date, value: dailyValue[type] })
    .from(logEntries)
    .where(within(type, firstChartedDay(today), today))
    .groupBy(logEntries.date)
    .all();
}

/** Newest first. */
export function chartedSymptoms(db: Database, today: Day): SymptomDay[] {
  return db
    .select({
      date: logEntries.date,
      name: symptomName,
      value: dailyValue.symptom,
    })
    .from(logEntries)
    .where(within('symptom', firstChartedDay(today), today))
    .groupBy(logEntries.date, logEntries.text)
    .orderBy(desc(logEntries.date), desc(sql`max(${logEntries.time})`))
    .all();
}

/** The most recently used first. */
export function earlierSymptomNames(db: Database): string[] {
  const latest = db
    .select({ name: symptomName.as('name'), at: logEntries.at })
    .from(logEntries)
    .where(eq(logEntries.type, 'symptom'))
    .orderBy(...newestFirst)
    .limit(searchedSymptoms)
    .as('latest');

  return db
    .select({ name: latest.name })
    .from(latest)
    .groupBy(sql`${latest.name}`)
    .orderBy(desc(sql`max(${latest.at})`))
    .all()
    .map(({ name }) => name);
}
