import { and, eq } from 'drizzle-orm';
import type { HistoryDay } from '@/lib/logs/history';
import { checklists, type Ticked } from '@/lib/routines/checklist';
import {
  isSupplementDue,
  type Supplement,
  type SupplementValues,
} from '@/lib/routines/supplement';
import { daysFrom, shiftDay, type Day } from '@/lib/time/days';
import type { Database } from './database';
import { supplementDoses, supplements } from './schema';
import { ticksBetween } from './ticks';

/** In the order of the day. */
export function listSupplements(db: Database): Supplement[] {
  return db
    .select()
    .from(supplements)
    .orderBy(supplements.time, supplements.id)
    .all();
}

export function findSupplement(
  db: Database,
  id: number,
): Supplement | undefined {
  return db.select().from(supplements).where(eq(supplements.id, id)).get();
}

export function addSupplement(db: Database, values: SupplementValues): number {
  return db
    .insert(supplements)
    .values(values)
    .returning({ id: supplements.id })
    .get().id;
}

export function updateSupplement(
  db: Database,
  id: number,
  values: SupplementValues,
): void {
  db.update(supplements).set(values).where(eq(supplements.id, id)).run();
}

/** Its doses go with it. */
export function deleteSupplement(db: Database, id: number): void {
  db.delete(supplements).where(eq(supplements.id, id)).run();
}

/** A day has one dose, so marking it again changes nothing. */
export function markDose(
  db: Database,
  supplementId: number,
  date: Day,
  now: Date,
): void {
  db.insert(supplementDoses)
    .values({ supplementId, date, takenAt: now.toISOString() })
    .onConflictDoNothing()
    .run();
}

export function unmarkDose(
  db: Database,
  supplementId: number,
  date: Day,
): void {
  db.delete(supplementDoses)
    .where(
      and(
        eq(supplementDoses.date, date),
        eq(supplementDoses.supplementId, supplementId),
      ),
    )
    .run();
}

/** The checklists of the days up to `last`, newest first. */
export function supplementHistory(
  db: Database,
  last: Day,
  dayCount: number,
): HistoryDay<Ticked<Supplement>>[] {
  const first = shiftDay(last, 1 - dayCount);

  return checklists(
    listSupplements(db),
    ticksBetween(db, 'supplementDoses', first, last),
    daysFrom(first, dayCount).reverse(),
    isSupplementDue,
  );
}

export function supplementsDueOn(db: Database, day: Day): Ticked<Supplement>[] {
  return supplementHistory(db, day, 1).flatMap(({ items }) => items);
}
