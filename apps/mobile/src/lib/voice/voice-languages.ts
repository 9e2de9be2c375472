import { languageFacts, languages } from '@lovage/content';
import type { PhraseTable } from './phrase-table';
import { phraseTables } from './phrase-tables';

export const voiceLanguages = [
  ...languages,
  'cs',
  'el',
  'hu',
  'ro',
  'uk',
] as const;

export type VoiceLanguage = (typeof voiceLanguages)[number];

interface VoiceLanguageFacts {
  /** The language's name for itself. */
  name: string;
  /** The locale to ask the speech recognizer for. */
  locale: string;
  examples: PhraseTable['examples'];
}

const names: Record<VoiceLanguage, { name: string }> = {
  ...languageFacts,
  cs: { name: 'Čeština' },
  el: { name: 'Ελληνικά' },
  hu: { name: 'Magyar' },
  ro: { name: 'Română' },
  uk: { name: 'Українська' },
};

const locales: Record<VoiceLanguage, string> = {
  en: 'en-US',
  es: 'es-ES',
  pt: 'pt-BR',
  de: 'de-DE',
  fr: 'fr-FR',
  it: 'it-IT',
  ja: 'ja-JP',
  pl: 'pl-PL',
  nl: 'nl-NL',
  sv: 'sv-SE',
  tr: 'tr-TR',
  th: 'th-TH',
  vi: 'vi-VN',
  cs: 'cs-CZ',
  el: 'el-GR',
  hu: 'hu-HU',
  ro: 'ro-RO',
  uk: 'uk-UA',
};

export function voiceLanguageFacts(
  language: VoiceLanguage,
): VoiceLanguageFacts {
  return {
    name: names[language].name,
    locale: locales[language],
    examples: phraseTables[language].examples,
  };
}
