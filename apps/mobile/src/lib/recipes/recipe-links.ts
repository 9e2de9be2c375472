import type { MealTime } from '../plan/plan-slot';
import type { CookTimer } from './cook-timer';
import type { Portion } from './portion';

/** With a meal time, the recipe opens as the meal planned then, or as a choice for it. */
export function recipeLink(recipeId: string, mealTime?: MealTime): string {
  return `/recipe/${recipeId}${mealTime ? `?${mealTimeQuery(mealTime)}` : ''}`;
}

export function cookLink(
  recipeId: string,
  { servings, proteinBoost_g }: Portion,
  step: number,
  mealTime?: MealTime,
): string {
  const link = `/cook/${recipeId}?servings=${servings}&proteinBoost_g=${proteinBoost_g}&step=${step}`;
  return mealTime ? `${link}&${mealTimeQuery(mealTime)}` : link;
}

export function timerLink(timer: CookTimer): string {
  return cookLink(
    timer.recipeId,
    timer,
    timer.step,
    timer.mealTime ?? undefined,
  );
}

export function chooseRecipeLink(mealTime: MealTime): string {
  return `/choose-recipe?${mealTimeQuery(mealTime)}`;
}

function mealTimeQuery({ date, meal }: MealTime): string {
  return `date=${date}&meal=${meal}`;
}
