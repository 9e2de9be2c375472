import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/hooks/go-back';
import { useTakeFromPantry } from '@/hooks/pantry/use-take-from-pantry';
import type { Needs } from '@/lib/pantry/stock';
import type { MealTime } from '@/lib/plan/plan-slot';
import { Button } from '../ui/button';
import { TakeFromPantrySheet } from './take-from-pantry-sheet';

interface FinishButtonProps {
  recipeId: string;
  needs: Needs;
  mealTime: MealTime | undefined;
}

/** Ends cook mode, first offering to keep the pantry true. */
export function FinishButton({
  recipeId,
  needs,
  mealTime,
}: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const { deductions, take } = useTakeFromPantry(recipeId, needs, mealTime);
  const [isOffering, setIsOffering] = useState(false);

  function answer(shouldTake: boolean): void {
    setIsOffering(false);
    if (!shouldTake || take()) goBack();
  }

  return (
    <>
      <Button
        label={t('cook.finish')}
        onPress={deductions.length > 0 ? () => setIsOffering(true) : goBack}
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
