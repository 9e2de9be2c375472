import type { Recipe } from '@lovage/content';
import { useMemo } from 'react';
import { needsOf, type Needs } from '@/lib/pantry/stock';
import {
  ingredientLines,
  type IngredientLine,
} from '@/lib/recipes/ingredient-lines';
import type { Portion } from '@/lib/recipes/portion';
import {
  mergeRows,
  panAdvice,
  scaleRecipe,
  type PanAdvice,
} from '@/lib/recipes/scale';
import { stepsOf, type Step } from '@/lib/recipes/steps';
import { useAmountStyle } from '../use-amount-style';

interface ScaledRecipe {
  lines: IngredientLine[];
  steps: Step[];
  needs: Needs;
  advice: PanAdvice;
}

export function useScaledRecipe(
  recipe: Recipe,
  { servings, proteinBoost_g }: Portion,
): ScaledRecipe {
  const style = useAmountStyle();

  return useMemo(() => {
    const rows = scaleRecipe(recipe, { servings, proteinBoost_g });
    return {
      lines: ingredientLines(mergeRows(rows), style),
      steps: stepsOf(recipe, rows, style),
      needs: needsOf(rows),
      advice: panAdvice(recipe, rows),
    };
  }, [recipe, servings, proteinBoost_g, style]);
}
