import de from '../data/locales/de/app.json';
import en from '../data/locales/en/app.json';
import es from '../data/locales/es/app.json';
import fr from '../data/locales/fr/app.json';
import it from '../data/locales/it/app.json';
import ja from '../data/locales/ja/app.json';
import nl from '../data/locales/nl/app.json';
import pl from '../data/locales/pl/app.json';
import pt from '../data/locales/pt/app.json';
import sv from '../data/locales/sv/app.json';
import th from '../data/locales/th/app.json';
import tr from '../data/locales/tr/app.json';
import vi from '../data/locales/vi/app.json';
import type { Language } from './languages';

type Translation<English> = {
  [Key in keyof English]?: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

/** The strings of the app's screens, typed against the English. */
export const appStrings = {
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
} satisfies Record<Language, Translation<typeof en>>;
