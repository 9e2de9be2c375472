import de from '../../data/locales/de/wellness.json';
import en from '../../data/locales/en/wellness.json';
import es from '../../data/locales/es/wellness.json';
import fr from '../../data/locales/fr/wellness.json';
import it from '../../data/locales/it/wellness.json';
import ja from '../../data/locales/ja/wellness.json';
import nl from '../../data/locales/nl/wellness.json';
import pl from '../../data/locales/pl/wellness.json';
import pt from '../../data/locales/pt/wellness.json';
import sv from '../../data/locales/sv/wellness.json';
import th from '../../data/locales/th/wellness.json';
import tr from '../../data/locales/tr/wellness.json';
import vi from '../../data/locales/vi/wellness.json';
import type { Language } from '../languages';

type ById<T> = Record<string, T>;

/** A language's wellness.json, of which any part may be untranslated. */
export interface WellnessStrings {
  workouts?: ById<{ title?: string }>;
  exercises?: ById<{ name?: string; howTo?: string }>;
  meditations?: ById<{
    title?: string;
    summary?: string;
    captions?: ById<string>;
  }>;
  gratitudePrompts?: ById<string>;
  reflectionPrompts?: ById<string>;
}

export const locales = {
  en,
  es,
  pt,
  de,
  fr,
  it,
  ja,
  pl,
  nl,
  sv,
  tr,
  th,
  vi,
} satisfies Record<Language, WellnessStrings>;
