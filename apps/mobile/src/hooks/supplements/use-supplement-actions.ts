import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addSupplement,
  deleteSupplement,
  markDose,
  unmarkDose,
  updateSupplement,
} from '@/db/supplements';
import type { SetTick } from '@/lib/routines/checklist';
import type { Supplement, SupplementValues } from '@/lib/routines/supplement';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { useConfirm } from '../use-confirm';
import { useServices } from '../use-services';
import { useWrite } from '../use-write';

/** Each returns whether the change was stored. */
interface SupplementActions {
  add(values: SupplementValues): boolean;
  update(supplement: Supplement, values: SupplementValues): boolean;
  remove(supplement: Supplement): Promise<boolean>;
}

export function useSupplementActions(): SupplementActions {
  const { t } = useTranslation();
  const { photos } = useServices();
  const permission = useNotificationPermission();
  const confirm = useConfirm();
  const write = useWrite();

  return {
    add: (values) =>
      write((db) => addSupplement(db, values), permission.request),
    update: ({ id, photoUri }, values) =>
      write(
        (db) => updateSupplement(db, id, values),
        () => {
          if (photoUri && photoUri !== values.photoUri) photos.remove(photoUri);
          permission.request();
        },
      ),
    async remove({ id, name, photoUri }) {
      const isConfirmed = await confirm({
        title: t('supplements.delete.title', { name }),
        message: t('supplements.delete.message'),
        confirm: t('common.delete'),
      });
      if (!isConfirmed) return false;

      return write(
        (db) => deleteSupplement(db, id),
        () => {
          if (photoUri) photos.remove(photoUri);
        },
      );
    },
  };
}

export function useSetDose(): SetTick {
  const write = useWrite();

  return useCallback(
    ({ id, date }, isDone) =>
      write((db) =>
        isDone ? markDose(db, id, date, new Date()) : unmarkDose(db, id, date),
      ),
    [write],
  );
}
