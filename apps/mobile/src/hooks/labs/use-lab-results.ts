import { useTranslation } from 'react-i18next';
import {
  deleteLabResult,
  findLabResult,
  listLabResults,
  saveLabResult,
} from '@/db/lab-results';
import type { LabResult, LabValues } from '@/lib/labs/lab-result';
import { useConfirm } from '../use-confirm';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useWrite } from '../use-write';

export function useLabResults(): LabResult[] {
  return useLiveQuery(['labResults'], listLabResults);
}

export function useEditedLabResult(): Edited<LabResult> {
  return useEditedRecord(findLabResult);
}

export function useLabActions(): {
  save(values: LabValues, id?: number): boolean;
  remove(id: number): Promise<boolean>;
} {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();

  return {
    save: (values, id) => write((db) => saveLabResult(db, values, id)),
    remove: async (id) =>
      (await confirm(t('labs.confirmDelete', { returnObjects: true }))) &&
      write((db) => deleteLabResult(db, id)),
  };
}
