import type { TableName } from '@/db/database';
import {
  findSupplement,
  listSupplements,
  supplementHistory,
  supplementsDueOn,
} from '@/db/supplements';
import { checklistsPerPage } from '@/lib/logs/history';
import type { Ticked } from '@/lib/routines/checklist';
import type { Supplement } from '@/lib/routines/supplement';
import type { Day } from '@/lib/time/days';
import { usePaging, type PagedHistory } from '../logs/use-paging';
import { useToday } from '../use-clock';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';

const withDoses: TableName[] = ['supplements', 'supplementDoses'];

export function useSupplements(): Supplement[] {
  return useLiveQuery(['supplements'], listSupplements);
}

export function useEditedSupplement(): Edited<Supplement> {
  return useEditedRecord(findSupplement);
}

export function useDueSupplements(day: Day): Ticked<Supplement>[] {
  return useLiveQuery(withDoses, supplementsDueOn, day);
}

export function useSupplementHistory(): PagedHistory<Ticked<Supplement>> {
  const [dayCount, showMore] = usePaging(checklistsPerPage);
  const days = useLiveQuery(withDoses, supplementHistory, useToday(), dayCount);

  return { days, hasMore: true, showMore };
}
