import type { Recipe } from '@lovage/content';
import { useState } from 'react';
import type { MealTime } from '@/lib/plan/plan-slot';
import type { Portion } from '@/lib/recipes/portion';
import { usePlanActions, useSlots } from '../plan/use-plan';
import { useToday } from '../use-clock';

interface ChosenPortion {
  portion: Portion;
  isPlanned: boolean;
  change(portion: Portion): void;
}

/** A planned meal's portion lives in the plan, so changing it here changes it there. */
export function usePortion(
  recipe: Recipe,
  mealTime: MealTime | undefined,
): ChosenPortion {
  const today = useToday();
  const { changePortion } = usePlanActions();
  const [unplanned, setUnplanned] = useState({
    servings: recipe.servings,
    proteinBoost_g: 0,
  });
  const slot = useSlots(mealTime?.date ?? today, 1).find(
    ({ meal, recipeId }) => meal === mealTime?.meal && recipeId === recipe.id,
  );

  if (!slot)
    return { portion: unplanned, isPlanned: false, change: setUnplanned };

  const { servings, proteinBoost_g } = slot;
  return {
    portion: { servings, proteinBoost_g },
    isPlanned: true,
    change: (portion) => changePortion(slot, portion),
  };
}
