import { useTranslation } from 'react-i18next';
import {
  addManualItem,
  addMissing,
  buildShoppingList,
  checkShoppingItem,
  deleteShoppingItems,
  editManualItem,
  findManualItem,
  listShopping,
  moveCheckedToPantry,
  restoreShoppingItem,
} from '@/db/shopping';
import { useLanguage } from '@/i18n/use-language';
import { groceryName, type Grocery } from '@/lib/pantry/grocery';
import type { Needs } from '@/lib/pantry/stock';
import type { ShoppingItem } from '@/lib/shopping/shopping-list';
import type { Day } from '@/lib/time/days';
import { showToast } from '@/store/toast';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

export function useShoppingItems(): ShoppingItem[] {
  return useLiveQuery(['shoppingItems'], listShopping);
}

export function useEditedShoppingItem(): Edited<ShoppingItem> {
  return useEditedRecord(findManualItem);
}

interface ShoppingActions {
  build(monday: Day): boolean;
  add(grocery: Grocery): boolean;
  addMissing(recipeId: string, shortfall: Needs): boolean;
  edit(item: ShoppingItem, grocery: Grocery): boolean;
  remove(item: ShoppingItem): boolean;
  check(id: number, checked: boolean): boolean;
  moveChecked(): boolean;
}

export function useShoppingActions(): ShoppingActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const write = useWrite();

  return {
    build: (monday) => write((db) => buildShoppingList(db, monday)),
    add: (grocery) => write((db) => addManualItem(db, grocery)),
    addMissing: (recipeId, shortfall) =>
      write(
        (db) => addMissing(db, recipeId, shortfall),
        () => showToast(t('shopping.added')),
      ),
    edit: ({ id }, grocery) => write((db) => editManualItem(db, id, grocery)),
    remove: (item) =>
      write(
        (db) => deleteShoppingItems(db, [item]),
        () =>
          showToast(
            t('pantry.deleted', { name: groceryName(item, language) }),
            () => write((db) => restoreShoppingItem(db, item)),
          ),
      ),
    check: (id, checked) => write((db) => checkShoppingItem(db, id, checked)),
    moveChecked: () =>
      write(moveCheckedToPantry, (count) => {
        if (count > 0) showToast(t('shopping.moved', { count }));
      }),
  };
}
