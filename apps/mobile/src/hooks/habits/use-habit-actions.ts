import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addHabit,
  deleteHabit,
  setHabitArchived,
  setHabitChecked,
  updateHabit,
} from '@/db/habits';
import type { SetTick } from '@/lib/routines/checklist';
import type { Habit, HabitValues } from '@/lib/routines/habit';
import { dayOf } from '@/lib/time/days';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { useServices } from '../use-services';
import { useWrite } from '../use-write';

/** Each returns whether the change was stored. */
interface HabitActions {
  add(values: HabitValues): boolean;
  update(habit: Habit, values: HabitValues): boolean;
  /** Asks whether to archive the habit or to delete it with its history. */
  remove(habit: Habit): Promise<boolean>;
  bringBack(id: number): boolean;
}

export function useHabitActions(): HabitActions {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const permission = useNotificationPermission();
  const write = useWrite();

  return {
    add: (values) =>
      write((db) => addHabit(db, values, new Date()), permission.request),
    update: ({ id }, values) =>
      write(
        (db) => updateHabit(db, id, values, dayOf(new Date())),
        permission.request,
      ),
    async remove({ id, name }) {
      const answer = await dialogs.ask<'archive' | 'delete'>({
        title: t('habits.remove.title', { name }),
        message: t('habits.remove.message'),
        choices: [
          {
            answer: 'delete',
            label: t('habits.remove.delete'),
            isDestructive: true,
          },
          { answer: 'archive', label: t('habits.remove.archive') },
        ],
        dismissLabel: t('common.cancel'),
      });
      if (answer === null) return false;

      return write((db) =>
        answer === 'archive'
          ? setHabitArchived(db, id, true)
          : deleteHabit(db, id),
      );
    },
    bringBack: (id) =>
      write((db) => setHabitArchived(db, id, false), permission.request),
  };
}

export function useSetHabitCheck(): SetTick {
  const write = useWrite();

  return useCallback(
    ({ id, date }, isDone) =>
      write((db) => setHabitChecked(db, id, date, isDone)),
    [write],
  );
}
