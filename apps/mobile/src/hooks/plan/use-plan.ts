import { useTranslation } from 'react-i18next';
import {
  clearSlot,
  fillSlot,
  findSlot,
  listSlots,
  updateSlot,
} from '@/db/plan';
import { mealTimeText, recipeTitle } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import type { PlannedMeal, PlanSlot } from '@/lib/plan/plan-slot';
import type { Portion } from '@/lib/recipes/portion';
import { shiftDay, type Day } from '@/lib/time/days';
import { showToast } from '@/store/toast';
import { useToday } from '../use-clock';
import { useConfirm } from '../use-confirm';
import { useLiveQuery } from '../use-live-query';
import { useStorage } from '../use-storage';
import { useWrite } from '../use-write';

export function useSlots(first: Day, dayCount: number): PlanSlot[] {
  return useLiveQuery(
    ['planSlots'],
    listSlots,
    first,
    shiftDay(first, dayCount - 1),
  );
}

/** Whether the recipe is planned for the next seven days, and still to be cooked. */
export function useIsComingUp(recipeId: string): boolean {
  return useSlots(useToday(), 7).some(
    (slot) => slot.recipeId === recipeId && !slot.takenFromPantry,
  );
}

interface PlanActions {
  /** Asks first when the slot is filled. */
  plan(meal: PlannedMeal): Promise<boolean>;
  changePortion(slot: PlanSlot, portion: Portion): boolean;
  clear(slot: PlanSlot): boolean;
}

export function usePlanActions(): PlanActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useStorage();
  const write = useWrite();
  const confirm = useConfirm();

  function mayReplace({ recipeId }: PlanSlot): Promise<boolean> {
    return confirm({
      title: t('planner.replace.title'),
      message: t('planner.replace.message', {
        title: recipeTitle(t, recipeId, language),
      }),
      confirm: t('planner.replace.confirm'),
    });
  }

  return {
    async plan(meal) {
      const filled = findSlot(storage.db, meal);
      if (filled && !(await mayReplace(filled))) return false;

      return write(
        (db) => fillSlot(db, meal),
        () =>
          showToast(
            t('planner.planned', { mealTime: mealTimeText(t, meal, language) }),
          ),
      );
    },
    changePortion: ({ id }, { servings, proteinBoost_g }) =>
      write((db) => updateSlot(db, id, { servings, proteinBoost_g })),
    clear: (slot) =>
      write(
        (db) => clearSlot(db, slot.id),
        () =>
          showToast(t('planner.cleared'), () =>
            write((db) => fillSlot(db, slot)),
          ),
      ),
  };
}
