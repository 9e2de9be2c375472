import type { DailyValue } from '../charts/series';
import { nameKey } from '../locale/name-key';

export interface SymptomDay extends DailyValue {
  name: string;
}

const mostSuggestions = 8;

/** Each name once, whatever its case, in the spelling that comes first. */
export function distinctNames(names: string[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = nameKey(name);
    if (!spellings.has(key)) spellings.set(key, name);
  }
  return [...spellings.values()];
}

export function suggestNames(earlier: string[], typed: string): string[] {
  const typedKey = nameKey(typed);

  return distinctNames(earlier)
    .filter((name) => name !== typed && nameKey(name).includes(typedKey))
    .slice(0, mostSuggestions);
}

/** One symptom's highest severity on each day. */
export function severitiesOf(days: SymptomDay[], name: string): DailyValue[] {
  const key = nameKey(name);
  const highest = new Map<string, number>();
  for (const day of days) {
    if (nameKey(day.name) === key)
      highest.set(day.date, Math.max(day.value, highest.get(day.date) ?? 0));
  }
  return [...highest].map(([date, value]) => ({ date, value }));
}
