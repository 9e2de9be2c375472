import type { Language } from '@lovage/content';
import type { DailyValue } from '../charts/series';

export interface SymptomDay extends DailyValue {
  name: string;
}

const mostSuggestions = 8;

function keyOf(name: string, language: Language): string {
  return name.trim().normalize('NFKC').toLocaleLowerCase(language);
}

/** Each name once, whatever its case, in the spelling that comes first. */
export function distinctNames(names: string[], language: Language): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = keyOf(name, language);
    if (!spellings.has(key)) spellings.set(key, name);
  }
  return [...spellings.values()];
}

export function suggestNames(
  earlier: string[],
  typed: string,
  language: Language,
): string[] {
  const typedKey = keyOf(typed, language);

  return distinctNames(earlier, language)
    .filter(
      (name) => name !== typed && keyOf(name, language).includes(typedKey),
    )
    .slice(0, mostSuggestions);
}

/** One symptom's highest severity on each day. */
export function severitiesOf(
  days: SymptomDay[],
  name: string,
  language: Language,
): DailyValue[] {
  const key = keyOf(name, language);
  const highest = new Map<string, number>();
  for (const day of days) {
    if (keyOf(day.name, language) === key)
      highest.set(day.date, Math.max(day.value, highest.get(day.date) ?? 0));
  }
  return [...highest].map(([date, value]) => ({ date, value }));
}
