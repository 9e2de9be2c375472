import type { Recipe } from '@lovage/content';

/** How much of a recipe is made. It travels with the recipe into cook mode, the plan and the shopping list. */
export interface Portion {
  servings: number;
  proteinBoost_g: number;
}

export const servingsRange = { min: 0.5, max: 12, step: 0.5 };
export const boostRange = { min: 0, max: 30, step: 10 };

export function canBoost(recipe: Recipe): boolean {
  return recipe.ingredients.some((row) => row.isProtein);
}

/** A portion from a link, with the recipe's own value for whatever the steppers couldn't have set. */
export function readPortion(
  recipe: Recipe,
  params: { servings?: string; proteinBoost_g?: string },
): Portion {
  const servings = Number(params.servings);
  const boost = Number(params.proteinBoost_g);

  return {
    servings: isStepOf(servings, servingsRange) ? servings : recipe.servings,
    proteinBoost_g: isStepOf(boost, boostRange) && canBoost(recipe) ? boost : 0,
  };
}

function isStepOf(
  value: number,
  { min, max, step }: typeof servingsRange,
): boolean {
  return value >= min && value <= max && value % step === 0;
}
