import { clockTimeOf, dayOf, type ClockTime, type Day } from '../time/days';

export const entryTypes = [
  'symptom',
  'glucose',
  'sleep',
  'water',
  'win',
] as const;
export type EntryType = (typeof entryTypes)[number];

export interface LogEntry {
  id: number;
  type: EntryType;
  at: string;
  date: Day;
  time: ClockTime;
  /** A symptom's severity, or an amount in `unit`. */
  value: number | null;
  unit: string | null;
  /** A symptom's name, or a win. */
  text: string | null;
  quality: number | null;
}

export type NewEntry = Omit<LogEntry, 'id'>;

const storedUnits: Record<EntryType, string | null> = {
  symptom: null,
  glucose: 'mg/dL',
  sleep: 'h',
  water: 'ml',
  win: null,
};

export function blankEntry(type: EntryType, now: Date): NewEntry {
  return {
    type,
    at: now.toISOString(),
    date: dayOf(now),
    time: clockTimeOf(now),
    value: null,
    unit: storedUnits[type],
    text: null,
    quality: null,
  };
}
