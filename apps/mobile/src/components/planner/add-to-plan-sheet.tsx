import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanActions } from '@/hooks/plan/use-plan';
import { useShownWeek } from '@/hooks/plan/use-shown-week';
import type { MealTime } from '@/lib/plan/plan-slot';
import type { Portion } from '@/lib/recipes/portion';
import { Sheet } from '../ui/sheet';
import { WeekGrid } from './week-grid';
import { WeekSwitcher } from './week-switcher';

interface AddToPlanSheetProps {
  recipeId: string;
  portion: Portion;
  onClose(): void;
}

export function AddToPlanSheet({
  recipeId,
  portion,
  onClose,
}: AddToPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const week = useShownWeek();
  const { plan } = usePlanActions();

  async function planFor(mealTime: MealTime): Promise<void> {
    if (await plan({ ...mealTime, ...portion, recipeId })) onClose();
  }

  return (
    <Sheet title={t('planner.addToPlan')} onClose={onClose}>
      <WeekSwitcher {...week} />
      <WeekGrid monday={week.monday} onPress={planFor} />
    </Sheet>
  );
}
