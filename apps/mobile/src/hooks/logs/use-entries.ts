import { useLocalSearchParams } from 'expo-router';
import {
  chartedEntries,
  entryHistory,
  findEntry,
  waterTotalOn,
  winsOn,
} from '@/db/log-entries';
import type { DailyValue } from '@/lib/charts/series';
import { entryTypes, type EntryType, type LogEntry } from '@/lib/logs/entry';
import { inGlucoseUnit } from '@/lib/logs/glucose';
import { entriesPerPage } from '@/lib/logs/history';
import type { Day } from '@/lib/time/days';
import { useToday } from '../use-clock';
import { useEditedRecord, type Edited } from '../use-edited-record';
import { useLiveQuery } from '../use-live-query';
import { useSettings } from '../use-settings';
import { usePaging, type PagedHistory } from './use-paging';

/** The log that the route names, if there is one. */
export function useEntryType(): EntryType | undefined {
  const params = useLocalSearchParams();
  return entryTypes.find((type) => type === params.type);
}

export function useEditedEntry(): Edited<LogEntry> {
  return useEditedRecord(findEntry);
}

export function useEntryHistory(type: EntryType): PagedHistory<LogEntry> {
  const [entryCount, showMore] = usePaging(entriesPerPage);
  return {
    ...useLiveQuery(['logEntries'], entryHistory, type, entryCount),
    showMore,
  };
}

/** Glucose comes in the unit that the user sees. */
export function useChartedEntries(type: EntryType): DailyValue[] {
  const { glucoseUnit } = useSettings();
  const values = useLiveQuery(['logEntries'], chartedEntries, type, useToday());

  return type === 'glucose'
    ? values.map(({ date, value }) => ({
        date,
        value: inGlucoseUnit(value, glucoseUnit),
      }))
    : values;
}

export function useWaterTotal(day: Day): number {
  return useLiveQuery(['logEntries'], waterTotalOn, day);
}

export function useWins(day: Day): LogEntry[] {
  return useLiveQuery(['logEntries'], winsOn, day);
}
