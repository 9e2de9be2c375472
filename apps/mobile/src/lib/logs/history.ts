import type { Day } from '../time/days';

export const entriesPerPage = 40;
export const checklistsPerPage = 7;

export interface HistoryDay<Item> {
  date: Day;
  items: Item[];
}

/** The latest days of a log, newest first. */
export interface History<Item> {
  days: HistoryDay<Item>[];
  hasMore: boolean;
}

/** For items that are sorted by date. */
export function groupByDay<Item extends { date: Day }>(
  items: Item[],
): HistoryDay<Item>[] {
  const days: HistoryDay<Item>[] = [];
  for (const item of items) {
    const day = days.at(-1);
    if (day?.date === item.date) day.items.push(item);
    else days.push({ date: item.date, items: [item] });
  }
  return days;
}

export function isInSameYear(a: Day, b: Day): boolean {
  return a.slice(0, 4) === b.slice(0, 4);
}
