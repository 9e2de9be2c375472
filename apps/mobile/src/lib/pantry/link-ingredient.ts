import type { Ingredient, Language } from '@lovage/content';
import { namesEqualTo } from '../search/name-index';
import { ingredientIndexFor } from './ingredient-index';

/** What a typed name means exactly: nothing, one ingredient, or several for a general word such as "oil". */
export function ingredientsNamed(
  text: string,
  language: Language,
): Ingredient[] {
  const names = namesEqualTo(ingredientIndexFor(language), text);

  // A name wins over a synonym, and the app's language over English.
  const topWeight = Math.max(...names.map((name) => name.weight));
  return [
    ...new Set(
      names
        .filter((name) => name.weight === topWeight)
        .flatMap((name) => name.items),
    ),
  ];
}

/** Only an exact name or synonym links by itself. A near miss is no more than a suggestion. */
export function linkedKey(text: string, language: Language): string | null {
  const [only, another] = ingredientsNamed(text, language);
  return only && !another ? only.canonicalKey : null;
}
