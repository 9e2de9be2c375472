import { findRecipe, type Recipe } from '@lovage/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsComingUp } from '@/hooks/plan/use-plan';
import { usePortion } from '@/hooks/recipes/use-portion';
import { useScaledRecipe } from '@/hooks/recipes/use-scaled-recipe';
import { readMealTime, type MealTime } from '@/lib/plan/plan-slot';
import { GoneScreen } from '../ui/gone-screen';
import { Note } from '../ui/note';
import { Screen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { AllergensSection } from './allergens-section';
import { FavoriteButton } from './favorite-button';
import { IngredientsSection } from './ingredients-section';
import { NutritionSummary } from './nutrition-summary';
import { PortionSteppers } from './portion-steppers';
import { MealActions, RecipeActions } from './recipe-actions';
import { RecipeHeading } from './recipe-heading';
import { StepsSection } from './steps-section';

export function RecipeScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const recipe = findRecipe(params.id);

  return recipe ? (
    <RecipeDetail
      key={recipe.id}
      recipe={recipe}
      mealTime={readMealTime(params)}
    />
  ) : (
    <GoneScreen />
  );
}

function RecipeDetail({
  recipe,
  mealTime,
}: {
  recipe: Recipe;
  mealTime: MealTime | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { portion, isPlanned, change } = usePortion(recipe, mealTime);
  const { lines, steps, needs, advice } = useScaledRecipe(recipe, portion);
  const isComingUp = useIsComingUp(recipe.id);

  return (
    <Screen
      action={<FavoriteButton recipeId={recipe.id} />}
      footer={
        mealTime ? (
          <MealActions
            recipeId={recipe.id}
            portion={portion}
            mealTime={mealTime}
            isPlanned={isPlanned}
          />
        ) : (
          <RecipeActions recipeId={recipe.id} portion={portion} />
        )
      }
    >
      <ScrollBody>
        <RecipeHeading recipe={recipe} />
        <PortionSteppers recipe={recipe} portion={portion} onChange={change} />
        <NutritionSummary
          recipe={recipe}
          proteinBoost_g={portion.proteinBoost_g}
        />
        <IngredientsSection
          lines={lines}
          needs={needs}
          recipeId={recipe.id}
          isPlanned={mealTime !== undefined || isComingUp}
        />
        <AllergensSection recipe={recipe} />
        {advice && <Note message={t(`recipe.${advice}`)} />}
        <StepsSection steps={steps} />
      </ScrollBody>
    </Screen>
  );
}
