import '@lovage/content/plural-rules';
import {
  languageFacts,
  localize,
  type Ingredient,
  type Language,
} from '@lovage/content';
import { cached } from '../cached';

/** The polyfill is slow, and the same few counts come up again and again. */
const pluralFormsFor = cached((language: Language) => {
  const rules = new Intl.PluralRules(language);
  return cached((qty: number) => rules.select(grammaticalCount(qty, language)));
});

/** The number that picks the plural form. Plural rules alone would say "½ onions". */
export function grammaticalCount(qty: number, language: Language): number {
  return qty < 1 && languageFacts[language].belowOneForm === 'one' ? 1 : qty;
}

export function pluralForm(
  qty: number,
  language: Language,
): Intl.LDMLPluralRule {
  return pluralFormsFor(language)(qty);
}

/** The name that follows a count: 1 jajko, 2 jajka, 5 jajek. What isn't counted has one name. */
export function countedName(
  ingredient: Ingredient,
  count: number | null,
  language: Language,
): string {
  const { name, forms } = localize(ingredient.text, language);
  if (!forms || count === null) return name;

  return forms[pluralForm(count, language)] ?? forms.other;
}
