import {
  ingredients,
  localize,
  recipes,
  type Ingredient,
  type Language,
} from '@lovage/content';
import { cached } from '../cached';
import { indexNames, type Name, type NameIndex } from '../search/name-index';

/** All under 1, so that an exact synonym ranks above a name that only contains the word. */
const weights = {
  own: { name: 0.8, synonym: 0.6 },
  english: { name: 0.2, synonym: 0 },
};

/** Everything that can be bought, by its names in the app's language and in English. */
export const ingredientIndexFor = cached(
  (language: Language): NameIndex<Ingredient> => {
    const sold = mostUsedFirst(
      ingredients.filter((ingredient) => !ingredient.isOnTap),
    );

    return indexNames(
      sold,
      sold.flatMap((ingredient) => [
        ...namesOf(ingredient, language, weights.own),
        ...(language === 'en'
          ? []
          : namesOf(ingredient, 'en', weights.english)),
      ]),
    );
  },
);

function namesOf(
  ingredient: Ingredient,
  language: Language,
  weight: typeof weights.own,
): Name<Ingredient>[] {
  const { name, forms, synonyms } = localize(ingredient.text, language);
  const others = new Set([...Object.values<string>(forms ?? {}), ...synonyms]);
  const items = [ingredient];

  return [
    { text: name, items, weight: weight.name },
    ...[...others].map((text) => ({ text, items, weight: weight.synonym })),
  ];
}

function mostUsedFirst(unsorted: Ingredient[]): Ingredient[] {
  const uses = new Map<string, number>();
  for (const { canonicalKey } of recipes.flatMap(
    (recipe) => recipe.ingredients,
  )) {
    uses.set(canonicalKey, (uses.get(canonicalKey) ?? 0) + 1);
  }

  return [...unsorted].sort(
    (a, b) => (uses.get(b.canonicalKey) ?? 0) - (uses.get(a.canonicalKey) ?? 0),
  );
}
