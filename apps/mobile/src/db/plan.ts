import { meals } from '@lovage/content';
import { and, between, eq } from 'drizzle-orm';
import type { MealTime, PlannedMeal, PlanSlot } from '@/lib/plan/plan-slot';
import type { Day } from '@/lib/time/days';
import type { Database } from './database';
import { planSlots } from './schema';

/** Breakfasts first, and snacks last. */
export function listSlots(db: Database, first: Day, last: Day): PlanSlot[] {
  return db
    .select()
    .from(planSlots)
    .where(between(planSlots.date, first, last))
    .all()
    .sort((a, b) => meals.indexOf(a.meal) - meals.indexOf(b.meal));
}

export function findSlot(
  db: Database,
  { date, meal }: MealTime,
): PlanSlot | undefined {
  return db
    .select()
    .from(planSlots)
    .where(and(eq(planSlots.date, date), eq(planSlots.meal, meal)))
    .get();
}

/** Replaces whatever was planned for that meal. */
export function fillSlot(db: Database, planned: PlannedMeal | PlanSlot): void {
  db.insert(planSlots)
    .values(planned)
    .onConflictDoUpdate({
      target: [planSlots.date, planSlots.meal],
      set: { takenFromPantry: false, ...planned },
    })
    .run();
}

export function updateSlot(
  db: Database,
  id: number,
  changes: Partial<
    Pick<PlanSlot, 'servings' | 'proteinBoost_g' | 'takenFromPantry'>
  >,
): void {
  db.update(planSlots).set(changes).where(eq(planSlots.id, id)).run();
}

export function clearSlot(db: Database, id: number): void {
  db.delete(planSlots).where(eq(planSlots.id, id)).run();
}
