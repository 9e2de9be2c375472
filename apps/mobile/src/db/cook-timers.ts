import { and, eq, lt } from 'drizzle-orm';
import type { CookTimer } from '@/lib/recipes/cook-timer';
import type { Database } from './database';
import { cookTimers } from './schema';

export function listCookTimers(db: Database): CookTimer[] {
  return db.select().from(cookTimers).orderBy(cookTimers.endsAt).all();
}

export function saveCookTimer(db: Database, timer: CookTimer): void {
  db.insert(cookTimers)
    .values(timer)
    .onConflictDoUpdate({
      target: [cookTimers.recipeId, cookTimers.step],
      set: timer,
    })
    .run();
}

export function deleteCookTimer(
  db: Database,
  { recipeId, step }: CookTimer,
): void {
  db.delete(cookTimers)
    .where(and(eq(cookTimers.recipeId, recipeId), eq(cookTimers.step, step)))
    .run();
}

export function deleteTimersBefore(
  db: Database,
  recipeId: string,
  step: number,
): void {
  db.delete(cookTimers)
    .where(and(eq(cookTimers.recipeId, recipeId), lt(cookTimers.step, step)))
    .run();
}
