import {
  allergens,
  getIngredient,
  localize,
  type Allergen,
  type Ingredient,
  type Language,
  type Phase,
  type Recipe,
} from '@lovage/content';

export function ingredientName(
  canonicalKey: string,
  language: Language,
): string {
  return localize(getIngredient(canonicalKey).text, language).name;
}

/** Each once, though a recipe may add one in two steps. */
export function ingredientsOf(recipe: Recipe): Ingredient[] {
  return [
    ...new Set(
      recipe.ingredients.map((row) => getIngredient(row.canonicalKey)),
    ),
  ];
}

export function allergensOf(recipe: Recipe): Allergen[] {
  const present = ingredientsOf(recipe).flatMap(
    (ingredient) => ingredient.allergens,
  );
  return allergens.filter((allergen) => present.includes(allergen));
}

/** The keys of the ingredients that put a recipe beyond this phase. */
export function laterIngredients(recipe: Recipe, phase: Phase): string[] {
  return ingredientsOf(recipe)
    .filter((ingredient) => ingredient.firstPhase > phase)
    .map((ingredient) => ingredient.canonicalKey);
}

/** The keys of the ingredients that a boost raises. */
export function proteinIngredients(recipe: Recipe): string[] {
  return [
    ...new Set(
      recipe.ingredients
        .filter((row) => row.isProtein)
        .map((row) => row.canonicalKey),
    ),
  ];
}
