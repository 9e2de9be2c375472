import type { Ingredient, Language } from '@lovage/content';
import { itemsMentionedIn } from '../search/name-index';
import { search } from '../search/search';
import { tidy } from '../search/spelling';
import { ingredientIndexFor } from './ingredient-index';

const mostSuggestions = 8;

/** Catalog ingredients for what has been typed so far, best first. */
export function suggestIngredients(
  text: string,
  language: Language,
): Ingredient[] {
  // Fetched first, so that it is built when a screen opens and not on the first keystroke.
  const index = ingredientIndexFor(language);
  if (tidy(text) === '') return [];

  const found = search(index, text);
  if (found.length > 0) return found.slice(0, mostSuggestions);

  const mentioned = itemsMentionedIn(index, text);
  if (mentioned.length > 0) return mentioned.slice(0, mostSuggestions);

  // A pack from abroad carries its name in a third language.
  const typed = text.trim().toLowerCase();
  return index.items.filter((ingredient) =>
    Object.values(ingredient.text).some(
      ({ name }) => name.toLowerCase() === typed,
    ),
  );
}
