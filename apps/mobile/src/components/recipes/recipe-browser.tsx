import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFoundRecipes } from '@/hooks/recipes/use-found-recipes';
import { useSettings } from '@/hooks/use-settings';
import type { MealTime } from '@/lib/plan/plan-slot';
import {
  filtersFor,
  type FoundRecipe,
  type RecipeFilters,
} from '@/lib/recipes/find-recipes';
import { recipeLink } from '@/lib/recipes/recipe-links';
import { List } from '../ui/list';
import { SearchBox } from '../ui/search-box';
import { FilterChips } from './filter-chips';
import { NoRecipes } from './no-recipes';
import { RecipeRow } from './recipe-row';
import { ResultsHeader } from './results-header';

interface RecipeBrowserProps {
  /** The meal that a recipe is being chosen for. */
  mealTime?: MealTime;
  /** Lists only the recipes that use this ingredient. */
  canonicalKey?: string | null;
}

export function RecipeBrowser({
  mealTime,
  canonicalKey = null,
}: RecipeBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { phase } = useSettings();
  const list = useRef<FlashListRef<FoundRecipe>>(null);
  const [filters, setFilters] = useState({
    ...filtersFor(phase),
    meal: mealTime?.meal ?? null,
    canonicalKey,
  });
  const { found, inOtherPhases } = useFoundRecipes(filters);

  function change(changes: Partial<RecipeFilters>): void {
    setFilters({ ...filters, ...changes });
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchBox
        label={t('recipes.search')}
        value={filters.query}
        onChangeText={(query) => change({ query })}
      />
      <FilterChips filters={filters} onChange={change} />
      <List
        ref={list}
        data={found}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item: { recipe, match } }) => (
          <RecipeRow
            recipe={recipe}
            match={match}
            href={recipeLink(recipe.id, mealTime)}
          />
        )}
        ListHeaderComponent={
          found.length > 0 ? (
            <ResultsHeader
              count={found.length}
              filters={filters}
              onChange={change}
            />
          ) : null
        }
        ListEmptyComponent={
          <NoRecipes
            inOtherPhases={inOtherPhases}
            filters={filters}
            onChange={change}
          />
        }
      />
    </>
  );
}
