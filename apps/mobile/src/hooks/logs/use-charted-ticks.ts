import { chartedTicks, type TickTable } from '@/db/ticks';
import type { DailyValue } from '@/lib/charts/series';
import { useToday } from '../use-clock';
import { useLiveQuery } from '../use-live-query';

export function useChartedTicks(table: TickTable): DailyValue[] {
  return useLiveQuery([table], chartedTicks, table, useToday());
}
