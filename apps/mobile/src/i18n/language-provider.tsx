import type { Language } from '@lovage/content';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import { LanguageContext } from './use-language';

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
