import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanActions } from '@/hooks/plan/use-plan';
import { mealTimeText } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import type { MealTime } from '@/lib/plan/plan-slot';
import type { Portion } from '@/lib/recipes/portion';
import { cookLink } from '@/lib/recipes/recipe-links';
import { AddToPlanSheet } from '../planner/add-to-plan-sheet';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { Text } from '../ui/text';

interface RecipeActionsProps {
  recipeId: string;
  portion: Portion;
}

export function RecipeActions({
  recipeId,
  portion,
}: RecipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const [isPlanning, setIsPlanning] = useState(false);

  return (
    <>
      <ButtonPair>
        <Button
          variant="quiet"
          label={t('planner.addToPlan')}
          onPress={() => setIsPlanning(true)}
        />
        <Button
          label={t('recipe.cook')}
          onPress={() => router.navigate(cookLink(recipeId, portion, 1))}
        />
      </ButtonPair>
      {isPlanning && (
        <AddToPlanSheet
          recipeId={recipeId}
          portion={portion}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </>
  );
}

interface MealActionsProps extends RecipeActionsProps {
  mealTime: MealTime;
  isPlanned: boolean;
}

/** For a recipe opened from a slot of the plan: the one planned there, or a choice for it. */
export function MealActions({
  recipeId,
  portion,
  mealTime,
  isPlanned,
}: MealActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { plan } = usePlanActions();

  async function choose(): Promise<void> {
    if (await plan({ ...mealTime, ...portion, recipeId }))
      router.dismissTo('/planner');
  }

  return (
    <>
      <Text variant="small" tone="muted" className="text-center">
        {mealTimeText(t, mealTime, language)}
      </Text>
      {isPlanned ? (
        <Button
          label={t('recipe.cook')}
          onPress={() =>
            router.navigate(cookLink(recipeId, portion, 1, mealTime))
          }
        />
      ) : (
        <Button label={t('planner.addToPlan')} onPress={choose} />
      )}
    </>
  );
}
