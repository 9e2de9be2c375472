import { languages, type Language } from '@lovage/content';

/** The first of the phone's preferred languages that the app speaks, in any region. */
export function chooseLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const [code] = tag.toLowerCase().split(/[-_]/);
    const language = languages.find((candidate) => candidate === code);
    if (language) return language;
  }
  return 'en';
}
