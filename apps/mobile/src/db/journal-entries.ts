import { and, desc, eq } from 'drizzle-orm';
import type { JournalEntry, JournalValues } from '@/lib/journal/journal-entry';
import type { Day } from '@/lib/time/days';
import type { Database } from './database';
import { journalEntries } from './schema';

export function listJournalEntries(
  db: Database,
  limit: number,
): JournalEntry[] {
  return db
    .select()
    .from(journalEntries)
    .orderBy(desc(journalEntries.date), desc(journalEntries.id))
    .limit(limit)
    .all();
}

export function findJournalEntry(
  db: Database,
  id: number,
): JournalEntry | undefined {
  return db
    .select()
    .from(journalEntries)
    .where(eq(journalEntries.id, id))
    .get();
}

export function findDailyEntry(
  db: Database,
  day: Day,
): JournalEntry | undefined {
  return db
    .select()
    .from(journalEntries)
    .where(and(eq(journalEntries.kind, 'daily'), eq(journalEntries.date, day)))
    .get();
}

/** Without an id it adds an entry. */
export function saveJournalEntry(
  db: Database,
  values: JournalValues,
  id?: number,
): void {
  db.insert(journalEntries)
    .values({ ...values, id })
    .onConflictDoUpdate({ target: journalEntries.id, set: values })
    .run();
}

export function deleteJournalEntry(db: Database, id: number): void {
  db.delete(journalEntries).where(eq(journalEntries.id, id)).run();
}
