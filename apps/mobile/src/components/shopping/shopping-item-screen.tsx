import type { ReactNode } from 'react';
import {
  useEditedShoppingItem,
  useShoppingActions,
} from '@/hooks/shopping/use-shopping';
import { GroceryEditor } from '../pantry/grocery-editor';
import { GoneScreen } from '../ui/gone-screen';

export function ShoppingItemScreen(): ReactNode {
  const item = useEditedShoppingItem();
  const actions = useShoppingActions();

  return item === 'gone' ? (
    <GoneScreen />
  ) : (
    <GroceryEditor item={item} leastQuantity={0.01} actions={actions} />
  );
}
