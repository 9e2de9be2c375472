import type { Language } from '@lovage/content';
import { createContext, use } from 'react';
import { formatsFor, type Formats } from '@/lib/locale/formats';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

/** Numbers, dates, times and sorting in the app's language. */
export function useFormats(): Formats {
  return formatsFor(useLanguage());
}
