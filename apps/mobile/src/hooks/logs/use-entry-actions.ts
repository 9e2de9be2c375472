import { useTranslation } from 'react-i18next';
import { deleteEntry, saveEntry } from '@/db/log-entries';
import type { LogEntry, NewEntry } from '@/lib/logs/entry';
import { needsHelpLine } from '@/lib/logs/glucose';
import { showToast } from '@/store/toast';
import { useWrite } from '../use-write';

/** Each returns whether the change was stored. */
interface EntryActions {
  save(entry: NewEntry | LogEntry): boolean;
  remove(entry: LogEntry): boolean;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation();
  const write = useWrite();

  return {
    save: (entry) =>
      write(
        (db) => saveEntry(db, entry),
        () => {
          if (needsHelpLine(entry)) showToast(t('logs.glucose.helpLine'));
        },
      ),
    remove: (entry) =>
      write(
        (db) => deleteEntry(db, entry.id),
        () =>
          showToast(t('logs.deleted'), () =>
            write((db) => saveEntry(db, entry)),
          ),
      ),
  };
}
