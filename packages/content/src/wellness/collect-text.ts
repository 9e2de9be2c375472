import { collectLocalized, type Localized } from '../languages';
import type { WellnessStrings } from './locales';

/** Picks the same string out of every language that has it. */
export function collectText(
  locales: Localized<WellnessStrings>,
  pick: (strings: WellnessStrings) => string | undefined,
): Localized<string> {
  const english = pick(locales.en);
  if (english === undefined) {
    throw new Error(
      'A wellness string has no English text. `npm run content:check` names it.',
    );
  }
  return collectLocalized(english, (language) => pick(locales[language] ?? {}));
}
