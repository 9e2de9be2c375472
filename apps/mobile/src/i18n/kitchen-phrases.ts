import {
  findRecipe,
  firstPhaseOf,
  localize,
  units,
  type Language,
  type Phase,
  type Recipe,
  type Unit,
} from '@lovage/content';
import type { TFunction } from 'i18next';
import { fractionText, type AmountStyle } from '@/lib/amounts/amount-text';
import { grammaticalCount } from '@/lib/amounts/grammar';
import { formatsFor } from '@/lib/locale/formats';
import { ingredientOf, type Grocery } from '@/lib/pantry/grocery';
import { heldText } from '@/lib/pantry/grocery-text';
import type { PantryMatch } from '@/lib/pantry/match';
import type { MealTime } from '@/lib/plan/plan-slot';
import type { Portion } from '@/lib/recipes/portion';
import { ingredientName } from '@/lib/recipes/recipe-facts';
import { shiftDay, type Day } from '@/lib/time/days';
import { listText } from './phrases';

const mostNamed = 3;

/** Stored records may name a recipe that this release no longer has. */
export function recipeTitle(
  t: TFunction,
  recipeId: string,
  language: Language,
): string {
  const recipe = findRecipe(recipeId);
  return recipe ? localize(recipe.title, language) : t('planner.goneRecipe');
}

export function ingredientList(
  t: TFunction,
  canonicalKeys: string[],
  language: Language,
): string {
  return listText(
    t,
    canonicalKeys.map((key) => ingredientName(key, language)),
  );
}

export function matchText(
  t: TFunction,
  { missing, low }: PantryMatch,
  language: Language,
): string {
  if (missing.length > 0) {
    const names = ingredientList(t, missing.slice(0, mostNamed), language);
    const more = missing.length - mostNamed;
    return more > 0
      ? t('recipes.match.missingMore', { names, more })
      : t('recipes.match.missing', { names });
  }

  return low.length > 0
    ? t('recipes.match.low', { names: ingredientList(t, low, language) })
    : t('recipes.match.everything');
}

/** "Thursday, January 7: Lunch" */
export function mealTimeText(
  t: TFunction,
  { date, meal }: MealTime,
  language: Language,
): string {
  return t('planner.mealTime', {
    day: formatsFor(language).day(date, 'full'),
    meal: t(`common.meals.${meal}`),
  });
}

/** "1½ servings · +10 g protein boost" */
export function portionText(
  t: TFunction,
  { servings, proteinBoost_g }: Portion,
  language: Language,
): string {
  const text = t('planner.servings', {
    amount: fractionText(servings, language),
    count: grammaticalCount(servings, language),
  });
  return proteinBoost_g > 0
    ? `${text} · ${t('planner.boost', { grams: proteinBoost_g })}`
    : text;
}

/** "500 g" or "6". Where a bare count could be bulbs or cloves, it names its pieces: "10 garlic cloves". */
export function stockText(
  t: TFunction,
  grocery: Grocery,
  style: AmountStyle,
): string {
  if (grocery.qty === 0) return t('pantry.usedUp');

  const { amount, phrase } = heldText(grocery, style);
  const ingredient = ingredientOf(grocery);
  if (!ingredient || grocery.unit !== 'piece') return amount;

  const { name, forms } = localize(ingredient.text, style.language);
  return !forms || Object.values(forms).includes(name) ? amount : phrase;
}

/** How a unit may be typed: as the form names it, or by its symbol. */
export function unitWords(t: TFunction): [string, Unit][] {
  return units.flatMap((unit): [string, Unit][] => [
    [t(`amounts.units.${unit}`), unit],
    [unit, unit],
    [`${unit}s`, unit],
  ]);
}

/** "From phase 2", for a recipe beyond the user's phase. */
export function laterPhaseText(
  t: TFunction,
  recipe: Recipe | undefined,
  phase: Phase,
): string | null {
  return recipe && !recipe.phases.includes(phase)
    ? t('recipes.fromPhase', { phase: firstPhaseOf(recipe) })
    : null;
}

export function weekText(
  t: TFunction,
  monday: Day,
  language: Language,
): string {
  const { day } = formatsFor(language);
  return t('planner.week', {
    first: day(monday, 'short'),
    last: day(shiftDay(monday, 6), 'short'),
  });
}
