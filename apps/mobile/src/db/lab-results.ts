import { desc, eq } from 'drizzle-orm';
import type { LabResult, LabValues } from '@/lib/labs/lab-result';
import type { Database } from './database';
import { labResults } from './schema';

export function listLabResults(db: Database): LabResult[] {
  return db
    .select()
    .from(labResults)
    .orderBy(desc(labResults.date), desc(labResults.id))
    .all();
}

export function findLabResult(db: Database, id: number): LabResult | undefined {
  return db.select().from(labResults).where(eq(labResults.id, id)).get();
}

/** Without an id it adds a result. */
export function saveLabResult(
  db: Database,
  values: LabValues,
  id?: number,
): void {
  db.insert(labResults)
    .values({ ...values, id })
    .onConflictDoUpdate({ target: labResults.id, set: values })
    .run();
}

export function deleteLabResult(db: Database, id: number): void {
  db.delete(labResults).where(eq(labResults.id, id)).run();
}
