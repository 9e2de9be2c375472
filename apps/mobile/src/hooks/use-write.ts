import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Database } from '@/db/database';
import { showToast } from '@/store/toast';
import { useStorage } from './use-storage';

type Write = <Result>(
  change: (db: Database) => Result,
  onSaved?: (result: Result) => void,
) => boolean;

/** Saves a change as one transaction. On failure it tells the user and returns false. */
export function useWrite(): Write {
  const storage = useStorage();
  const { t } = useTranslation();

  return useCallback(
    (change, onSaved) => {
      let result;
      try {
        result = storage.write(change);
      } catch {
        showToast(t('common.saveFailed'));
        return false;
      }
      onSaved?.(result);
      return true;
    },
    [storage, t],
  );
}
