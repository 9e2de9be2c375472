import { meals, type Meal } from '@lovage/content';
import * as z from 'zod/mini';
import type { Portion } from '../recipes/portion';
import type { Day } from '../time/days';

export interface MealTime {
  date: Day;
  meal: Meal;
}

export interface PlannedMeal extends MealTime, Portion {
  /** May name a recipe that a later release no longer has. */
  recipeId: string;
}

export interface PlanSlot extends PlannedMeal {
  id: number;
  takenFromPantry: boolean;
}

const mealTimeSchema = z.object({ date: z.iso.date(), meal: z.enum(meals) });

/** The meal time that a link names, if it names a real one. */
export function readMealTime(params: unknown): MealTime | undefined {
  return mealTimeSchema.safeParse(params).data;
}

export function slotAt(
  slots: PlanSlot[],
  { date, meal }: MealTime,
): PlanSlot | undefined {
  return slots.find((slot) => slot.date === date && slot.meal === meal);
}

/** Which of a day's meals was just cooked: the one it was opened from, or else one still to be cooked. */
export function cookedSlot(
  daySlots: PlanSlot[],
  recipeId: string,
  openedFrom: Meal | undefined,
): PlanSlot | undefined {
  return daySlots.find(
    (slot) =>
      slot.recipeId === recipeId &&
      (openedFrom ? slot.meal === openedFrom : !slot.takenFromPantry),
  );
}
