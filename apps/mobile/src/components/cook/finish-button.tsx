import type { Recipe } from '@lovage/content';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/hooks/go-back';
import { useTakeFromPantry } from '@/hooks/pantry/use-take-from-pantry';
import { useStopEarlierTimers } from '@/hooks/recipes/use-cook-timers';
import type { Needs } from '@/lib/pantry/stock';
import type { MealTime } from '@/lib/plan/plan-slot';
import { Button } from '../ui/button';
import { TakeFromPantrySheet } from './take-from-pantry-sheet';

interface FinishButtonProps {
  recipe: Recipe;
  needs: Needs;
  mealTime: MealTime | undefined;
}

/** Ends cook mode, first offering to keep the pantry true. */
export function FinishButton({
  recipe,
  needs,
  mealTime,
}: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const { deductions, take } = useTakeFromPantry(recipe.id, needs, mealTime);
  const stopEarlierTimers = useStopEarlierTimers();
  const [isOffering, setIsOffering] = useState(false);

  function finish(): void {
    stopEarlierTimers(recipe);
    goBack();
  }

  function answer(shouldTake: boolean): void {
    setIsOffering(false);
    if (!shouldTake || take()) finish();
  }

  return (
    <>
      <Button
        label={t('cook.finish')}
        onPress={deductions.length > 0 ? () => setIsOffering(true) : finish}
      />
      {isOffering && (
        <TakeFromPantrySheet
          deductions={deductions}
          onTake={() => answer(true)}
          onSkip={() => answer(false)}
          onClose={() => setIsOffering(false)}
        />
      )}
    </>
  );
}
