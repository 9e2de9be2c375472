export const languages = [
  'en',
  'es',
  'pt',
  'de',
  'fr',
  'it',
  'ja',
  'pl',
  'nl',
  'sv',
  'tr',
  'th',
  'vi',
] as const;

export type Language = (typeof languages)[number];

/** English is always there; any other language may be missing. */
export type Localized<T> = { en: T } & Partial<Record<Language, T>>;

export function localize<T>(texts: Localized<T>, language: Language): T {
  return texts[language] ?? texts.en;
}

/** Gathers one text from every language that has it. */
export function collectLocalized<T>(
  english: T,
  textIn: (language: Language) => T | undefined,
): Localized<T> {
  const texts: Localized<T> = { en: english };
  for (const language of languages) {
    const text = textIn(language);
    if (text !== undefined) texts[language] = text;
  }
  return texts;
}

interface LanguageFacts {
  /** What the language calls itself. */
  name: string;
  /** The form after a fraction below 1, which plural rules get wrong: ½ onion. */
  belowOneForm: Intl.LDMLPluralRule;
}

export const languageFacts: Record<Language, LanguageFacts> = {
  en: { name: 'English', belowOneForm: 'one' },
  es: { name: 'Español', belowOneForm: 'one' },
  pt: { name: 'Português', belowOneForm: 'one' },
  de: { name: 'Deutsch', belowOneForm: 'one' },
  fr: { name: 'Français', belowOneForm: 'one' },
  it: { name: 'Italiano', belowOneForm: 'one' },
  ja: { name: '日本語', belowOneForm: 'other' },
  pl: { name: 'Polski', belowOneForm: 'other' },
  nl: { name: 'Nederlands', belowOneForm: 'one' },
  sv: { name: 'Svenska', belowOneForm: 'one' },
  tr: { name: 'Türkçe', belowOneForm: 'one' },
  th: { name: 'ไทย', belowOneForm: 'other' },
  vi: { name: 'Tiếng Việt', belowOneForm: 'other' },
};
