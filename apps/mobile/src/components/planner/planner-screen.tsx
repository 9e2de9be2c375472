import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSlots } from '@/hooks/plan/use-plan';
import { useShownWeek } from '@/hooks/plan/use-shown-week';
import { useShoppingActions } from '@/hooks/shopping/use-shopping';
import type { PlanSlot } from '@/lib/plan/plan-slot';
import { chooseRecipeLink } from '@/lib/recipes/recipe-links';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { TabScreen } from '../ui/screen';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';
import { SlotSheet } from './slot-sheet';
import { WeekGrid } from './week-grid';
import { WeekSwitcher } from './week-switcher';

export function PlannerScreen(): ReactNode {
  const { t } = useTranslation();
  const week = useShownWeek();
  const isEmpty = useSlots(week.monday, 7).length === 0;
  const { build } = useShoppingActions();
  const [openSlot, setOpenSlot] = useState<PlanSlot | null>(null);

  function buildList(): void {
    if (build(week.monday)) router.navigate('/shopping');
  }

  return (
    <TabScreen
      title={t('common.tabs.planner')}
      action={<WeekSwitcher {...week} />}
      footer={
        <View className="flex-row items-center gap-2">
          <Button
            label={t('planner.build')}
            className="flex-1"
            onPress={buildList}
          />
          <IconButton
            variant="quiet"
            icon={ShoppingBasket}
            label={t('shopping.title')}
            onPress={() => router.navigate('/shopping')}
          />
        </View>
      }
    >
      <ScrollBody>
        {isEmpty && <Text tone="muted">{t('planner.hint')}</Text>}
        <WeekGrid
          monday={week.monday}
          onPress={(mealTime, slot) =>
            slot
              ? setOpenSlot(slot)
              : router.navigate(chooseRecipeLink(mealTime))
          }
        />
      </ScrollBody>
      {openSlot && (
        <SlotSheet slot={openSlot} onClose={() => setOpenSlot(null)} />
      )}
    </TabScreen>
  );
}
