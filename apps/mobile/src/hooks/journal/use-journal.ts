import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteJournalEntry,
  findDailyEntry,
  findJournalEntry,
  listJournalEntries,
  saveJournalEntry,
} from '@/db/journal-entries';
import type { JournalEntry, JournalValues } from '@/lib/journal/journal-entry';
import { usePaging } from '../logs/use-paging';
import { useToday } from '../use-clock';
import { useConfirm } from '../use-confirm';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

const pageSize = 50;

export function useJournalEntries(): {
  entries: JournalEntry[];
  /** Undefined once every entry is shown. */
  loadMore: (() => void) | undefined;
} {
  const [limit, loadMore] = usePaging(pageSize);
  const entries = useLiveQuery(['journalEntries'], listJournalEntries, limit);

  return { entries, loadMore: entries.length < limit ? undefined : loadMore };
}

export function useTodaysEntry(): JournalEntry | undefined {
  return useLiveQuery(['journalEntries'], findDailyEntry, useToday());
}

/** It stays the same if a link changes the open editor's `id`, which would drop or misfile the writing. */
export function useEditedJournalEntry(): Edited<JournalEntry> {
  const [entry] = useState(useEditedRecord(findJournalEntry));
  return entry;
}

export function useJournalActions(): {
  save(values: JournalValues, id?: number): boolean;
  remove(id: number): Promise<boolean>;
} {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();

  return {
    save: (values, id) => write((db) => saveJournalEntry(db, values, id)),
    remove: async (id) =>
      (await confirm(t('journal.confirmDelete', { returnObjects: true }))) &&
      write((db) => deleteJournalEntry(db, id)),
  };
}
