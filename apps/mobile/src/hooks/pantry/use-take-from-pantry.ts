import { useTranslation } from 'react-i18next';
import { restorePantryItem, updatePantryItem } from '@/db/pantry';
import { updateSlot } from '@/db/plan';
import { deductionsFor, type Deduction } from '@/lib/pantry/deduct';
import type { Needs } from '@/lib/pantry/stock';
import { cookedSlot, type MealTime } from '@/lib/plan/plan-slot';
import { showToast } from '@/store/toast';
import { useSlots } from '../plan/use-plan';
import { useToday } from '../use-clock';
import { useWrite } from '../use-write';
import { usePantry } from './use-pantry';

/** What finishing a recipe would take out of the pantry. Taking it also marks its planned meal as covered. */
export function useTakeFromPantry(
  recipeId: string,
  needs: Needs,
  mealTime: MealTime | undefined,
): { deductions: Deduction[]; take(): boolean } {
  const { t } = useTranslation();
  const write = useWrite();
  const today = useToday();
  const pantry = usePantry();
  const slot = cookedSlot(
    useSlots(mealTime?.date ?? today, 1),
    recipeId,
    mealTime?.meal,
  );
  const deductions = slot?.takenFromPantry ? [] : deductionsFor(needs, pantry);

  function undo(): void {
    write((db) => {
      for (const { item } of deductions) restorePantryItem(db, item);
      if (slot) updateSlot(db, slot.id, { takenFromPantry: false });
    });
  }

  function take(): boolean {
    return write(
      (db) => {
        for (const { item, qty } of deductions)
          updatePantryItem(db, item.id, { qty: item.qty - qty });
        if (slot) updateSlot(db, slot.id, { takenFromPantry: true });
      },
      () => showToast(t('cook.take.done'), undo),
    );
  }

  return { deductions, take };
}
