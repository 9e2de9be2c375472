import '../src/plural-rules';
import type { Language } from '../src/languages';
import type { Strings } from './string-tree';

// Millions are left out: French, Spanish, Italian and Portuguese have a form for them alone.
const realisticCounts = [0, 0.5, 1, 1.5, 2, 3, 5, 11, 21, 22, 100];

// The optional `_zero` is no plural category here, so it counts as a plain string.
const pluralSuffix = /_(one|two|few|many|other)$/;

export function isPluralForm(path: string): boolean {
  return pluralSuffix.test(path);
}

/**
 * The paths that a language needs, each with the English that it translates.
 * A plural gets the language's own forms in place of the English ones.
 */
export function sourcesFor(english: Strings, language: Language): Strings {
  const rules = new Intl.PluralRules(language);
  const forms = new Set(realisticCounts.map((count) => rules.select(count)));

  const sources: Strings = new Map();
  for (const [path, text] of english) {
    if (!isPluralForm(path)) {
      sources.set(path, text);
      continue;
    }
    const key = path.replace(pluralSuffix, '');
    const general = english.get(`${key}_other`) ?? text;
    for (const form of forms) {
      sources.set(`${key}_${form}`, english.get(`${key}_${form}`) ?? general);
    }
  }
  return sources;
}
