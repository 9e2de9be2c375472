import { useReducer } from 'react';
import type { History } from '@/lib/logs/history';

export interface PagedHistory<Item> extends History<Item> {
  showMore(): void;
}

/** How many to show, and the action that adds a page. */
export function usePaging(pageSize: number): [number, () => void] {
  return useReducer((shown: number) => shown + pageSize, pageSize);
}
