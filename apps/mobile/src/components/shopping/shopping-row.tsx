import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShoppingActions } from '@/hooks/shopping/use-shopping';
import { useAmountStyle } from '@/hooks/use-amount-style';
import { listText } from '@/i18n/phrases';
import type { Grocery } from '@/lib/pantry/grocery';
import { heldText, toBuyText } from '@/lib/pantry/grocery-text';
import {
  heldInOtherUnits,
  type ShoppingItem,
} from '@/lib/shopping/shopping-list';
import { CheckRow } from '../ui/check-row';
import { IconButton } from '../ui/icon-button';

/** Takes the item's fields one by one, so that a tick redraws this row alone. */
export const ShoppingRow = memo(function ShoppingRow({
  pantry,
  ...item
}: Omit<ShoppingItem, 'missingByRecipe'> & { pantry: Grocery[] }): ReactNode {
  const { t } = useTranslation();
  const style = useAmountStyle();
  const { check } = useShoppingActions();
  const { name, phrase } = toBuyText(item, style);
  const held =
    item.source === 'plan'
      ? heldInOtherUnits(item, pantry).map(
          (grocery) => heldText(grocery, style).amount,
        )
      : [];

  return (
    <CheckRow
      title={phrase}
      detail={
        held.length > 0
          ? t('shopping.inPantry', { amount: listText(t, held) })
          : undefined
      }
      isChecked={item.checked}
      onChange={(checked) => check(item.id, checked)}
      trailing={
        item.source === 'manual' && (
          <IconButton
            variant="quiet"
            icon={Pencil}
            label={t('shopping.edit', { name })}
            onPress={() => router.navigate(`/shopping/${item.id}`)}
          />
        )
      }
    />
  );
});
