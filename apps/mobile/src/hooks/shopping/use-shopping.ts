import { useTranslation } from 'react-i18next';
import { undoStocking } from '@/db/pantry';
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
  restoreShoppingItems,
} from '@/db/shopping';
import { weekText } from '@/i18n/kitchen-phrases';
import { useLanguage } from '@/i18n/use-language';
import { groceryName, type Grocery } from '@/lib/pantry/grocery';
import type { Needs } from '@/lib/pantry/stock';
import type { ShoppingItem } from '@/lib/shopping/shopping-list';
import type { Day } from '@/lib/time/days';
import { showToast } from '@/store/toast';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useStorage } from '../use-storage';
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
  const storage = useStorage();
  const write = useWrite();

  function build(monday: Day): boolean {
    const before = listShopping(storage.db);
    const undo = (): boolean =>
      write((db) => {
        deleteShoppingItems(db, listShopping(db).filter(isFromPlan));
        restoreShoppingItems(db, before.filter(isFromPlan));
      });

    return write(
      (db) => buildShoppingList(db, monday),
      () =>
        showToast(
          t('shopping.built', { week: weekText(t, monday, language) }),
          undo,
        ),
    );
  }

  function moveChecked(): boolean {
    return write(moveCheckedToPantry, ({ moved, stocking }) => {
      if (moved.length === 0) return;
      showToast(t('shopping.moved', { count: moved.length }), () =>
        write((db) => {
          undoStocking(db, stocking);
          restoreShoppingItems(db, moved);
        }),
      );
    });
  }

  return {
    build,
    add: (grocery) => write((db) => addManualItem(db, grocery)),
    addMissing: (recipeId, shortfall) =>
      write(
        (db) => addMissing(db, recipeId, shortfall),
        () => showToast(t('shopping.added')),
      ),
    edit: (item, grocery) => write((db) => editManualItem(db, item, grocery)),
    remove: (item) =>
      write(
        (db) => deleteShoppingItems(db, [item]),
        () =>
          showToast(
            t('pantry.deleted', { name: groceryName(item, language) }),
            () => write((db) => restoreShoppingItems(db, [item])),
          ),
      ),
    check: (id, checked) => write((db) => checkShoppingItem(db, id, checked)),
    moveChecked,
  };
}

function isFromPlan(item: ShoppingItem): boolean {
  return item.source === 'plan';
}
