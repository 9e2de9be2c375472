import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePantry } from '@/hooks/pantry/use-pantry';
import {
  useShoppingActions,
  useShoppingItems,
} from '@/hooks/shopping/use-shopping';
import { AisleList } from '../pantry/aisle-list';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { ShoppingRow } from './shopping-row';

function addItem(): void {
  router.navigate('/shopping/new');
}

export function ShoppingScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useShoppingItems();
  const pantry = usePantry();
  const { moveChecked } = useShoppingActions();

  return (
    <Screen
      title={t('shopping.title')}
      action={
        <IconButton
          icon={Refrigerator}
          label={t('pantry.title')}
          onPress={() => router.navigate('/pantry')}
        />
      }
      footer={
        items.length === 0 ? (
          <Button label={t('pantry.addItem')} onPress={addItem} />
        ) : (
          <View className="flex-row items-center gap-2">
            <Button
              label={t('shopping.move')}
              isDisabled={!items.some((item) => item.checked)}
              className="flex-1"
              onPress={moveChecked}
            />
            <IconButton
              variant="quiet"
              icon={Plus}
              label={t('pantry.addItem')}
              onPress={addItem}
            />
          </View>
        )
      }
    >
      <AisleList
        items={items}
        renderItem={({ missingByRecipe, ...shown }) => (
          <ShoppingRow {...shown} pantry={pantry} />
        )}
        whenEmpty={
          <EmptyState
            icon={ShoppingBasket}
            title={t('shopping.empty.title')}
            message={t('shopping.empty.message')}
          />
        }
      />
    </Screen>
  );
}
