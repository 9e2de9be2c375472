import '@lovage/content/plural-rules';
import type { Language } from '@lovage/content';
import { appStrings } from '@lovage/content/app-strings';
import { createInstance, type i18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof appStrings.en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(appStrings).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    // React Native draws text as text, so HTML escapes would show.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
