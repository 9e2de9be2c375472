import { recipes } from '@lovage/content';
import { useMemo } from 'react';
import { recipeIndexFor } from '@/i18n/recipe-index-for';
import { bestPurchase, type Purchase } from '@/lib/pantry/match';
import {
  findRecipes,
  type FoundRecipes,
  type RecipeFilters,
} from '@/lib/recipes/find-recipes';
import { useStock } from '../pantry/use-pantry';
import { useSettings } from '../use-settings';
import { useFavorites } from './use-favorites';

export function useFoundRecipes(filters: RecipeFilters): FoundRecipes {
  const index = recipeIndexFor(useSettings().lang);
  const favorites = useFavorites();
  const stock = useStock();

  return useMemo(
    () => findRecipes(index, filters, { favorites, stock }),
    [index, filters, favorites, stock],
  );
}

export function useBestPurchase(): Purchase | undefined {
  const { phase } = useSettings();
  const stock = useStock();

  return useMemo(
    () =>
      bestPurchase(
        recipes.filter((recipe) => recipe.phases.includes(phase)),
        stock,
      ),
    [phase, stock],
  );
}
