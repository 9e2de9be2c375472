import { findRecipe } from '@lovage/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanActions } from '@/hooks/plan/use-plan';
import { mealTimeText, portionText, recipeTitle } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import type { PlanSlot } from '@/lib/plan/plan-slot';
import { chooseRecipeLink, recipeLink } from '@/lib/recipes/recipe-links';
import { Button } from '../ui/button';
import { RowText } from '../ui/row';
import { Sheet } from '../ui/sheet';

export function SlotSheet({
  slot,
  onClose,
}: {
  slot: PlanSlot;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clear } = usePlanActions();

  function open(href: string): void {
    onClose();
    router.navigate(href);
  }

  function remove(): void {
    onClose();
    clear(slot);
  }

  return (
    <Sheet title={recipeTitle(t, slot.recipeId, language)} onClose={onClose}>
      <View className="flex-row">
        <RowText
          title={mealTimeText(t, slot, language)}
          detail={portionText(t, slot, language)}
        />
      </View>
      <View className="gap-2">
        {findRecipe(slot.recipeId) && (
          <Button
            label={t('planner.open')}
            onPress={() => open(recipeLink(slot.recipeId, slot))}
          />
        )}
        <Button
          variant="quiet"
          label={t('planner.change')}
          onPress={() => open(chooseRecipeLink(slot))}
        />
        <Button
          variant="destructive"
          label={t('planner.clear')}
          onPress={remove}
        />
      </View>
    </Sheet>
  );
}
