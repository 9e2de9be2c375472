import { getIngredient } from '@lovage/content';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deletePantryItem,
  findPantryItem,
  listPantry,
  restorePantryItem,
  stockPantry,
  undoStocking,
  updatePantryItem,
} from '@/db/pantry';
import {
  basics,
  groceryName,
  packOf,
  type Grocery,
  type PantryItem,
} from '@/lib/pantry/grocery';
import { keepExactQuantity } from '@/lib/pantry/grocery-form';
import { heldText } from '@/lib/pantry/grocery-text';
import { stockOf, type Stock } from '@/lib/pantry/stock';
import type { Stocked } from '@/lib/pantry/stocking';
import { showToast } from '@/store/toast';
import { useAmountStyle } from '../use-amount-style';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

export function usePantry(): PantryItem[] {
  return useLiveQuery(['pantryItems'], listPantry);
}

export function useStock(): Stock {
  const pantry = usePantry();
  return useMemo(() => stockOf(pantry), [pantry]);
}

export function useEditedPantryItem(): Edited<PantryItem> {
  return useEditedRecord(findPantryItem);
}

interface PantryActions {
  add(grocery: Stocked): boolean;
  addBasics(): boolean;
  edit(item: PantryItem, grocery: Grocery): boolean;
  remove(item: PantryItem): boolean;
}

export function usePantryActions(): PantryActions {
  const { t } = useTranslation();
  const write = useWrite();
  const style = useAmountStyle();
  const { system, language } = style;

  function add(grocery: Stocked): boolean {
    return write(
      (db) => stockPantry(db, grocery),
      (stocking) =>
        showToast(
          t('pantry.added', {
            item: heldText(grocery, style).phrase,
          }),
          () => write((db) => undoStocking(db, stocking)),
        ),
    );
  }

  return {
    add,
    addBasics: () =>
      write((db) =>
        stockPantry(
          db,
          ...basics.map((key) => packOf(getIngredient(key), system, language)),
        ),
      ),
    edit: (item, grocery) =>
      write((db) =>
        updatePantryItem(db, item.id, keepExactQuantity(grocery, item)),
      ),
    remove: (item) =>
      write(
        (db) => deletePantryItem(db, item.id),
        () =>
          showToast(
            t('pantry.deleted', { name: groceryName(item, language) }),
            () => write((db) => restorePantryItem(db, item)),
          ),
      ),
  };
}
