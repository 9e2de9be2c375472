import {
  localize,
  type Ingredient,
  type Language,
  type Meal,
  type Recipe,
  type Tag,
} from '@lovage/content';
import { formatsFor } from '../locale/formats';
import { indexNames, type Name, type NameIndex } from '../search/name-index';
import { ingredientsOf } from './recipe-facts';

export type RecipeIndex = NameIndex<Recipe>;
type TagName = (tag: Tag | Meal, language: Language) => string;

const weights = { title: 8, englishTitle: 6, other: 2, english: 0 };

/** Titles, ingredients, tags and meals, in the app's language and in English. Ties go by title. */
export function indexRecipes(
  recipes: Recipe[],
  language: Language,
  tagName: TagName,
): RecipeIndex {
  const { compare } = formatsFor(language);
  const byTitle = [...recipes].sort((a, b) =>
    compare(localize(a.title, language), localize(b.title, language)),
  );
  const byIngredient = groupRecipes(recipes, ingredientsOf);
  const byTag = groupRecipes(recipes, (recipe) => [
    ...recipe.tags,
    ...recipe.meals,
  ]);

  function namesIn(
    inLanguage: Language,
    titleWeight: number,
    weight: number,
  ): Name<Recipe>[] {
    return [
      ...recipes.map((recipe) => ({
        text: localize(recipe.title, inLanguage),
        items: [recipe],
        weight: titleWeight,
      })),
      ...byTag.map(([tag, items]) => ({
        text: tagName(tag, inLanguage),
        items,
        weight,
      })),
      ...byIngredient.map(([{ text }, items]) => ({
        text: localize(text, inLanguage).name,
        items,
        weight,
      })),
    ];
  }

  return indexNames(byTitle, [
    ...namesIn(language, weights.title, weights.other),
    ...byIngredient.flatMap(([ingredient, items]) =>
      synonymsOf(ingredient, items, language),
    ),
    ...(language === 'en'
      ? []
      : namesIn('en', weights.englishTitle, weights.english)),
  ]);
}

function synonymsOf(
  ingredient: Ingredient,
  items: Recipe[],
  language: Language,
): Name<Recipe>[] {
  return localize(ingredient.text, language).synonyms.map((text) => ({
    text,
    items,
    weight: weights.other,
    isLastResort: true,
  }));
}

function groupRecipes<Key>(
  recipes: Recipe[],
  keysOf: (recipe: Recipe) => Key[],
): [Key, Recipe[]][] {
  const groups = new Map<Key, Recipe[]>();
  for (const recipe of recipes) {
    for (const key of keysOf(recipe)) {
      const group = groups.get(key);
      if (group) group.push(recipe);
      else groups.set(key, [recipe]);
    }
  }
  return [...groups];
}
