import {
  meals,
  recipes,
  type Language,
  type Meal,
  type Tag,
} from '@lovage/content';
import { cached } from '@/lib/cached';
import { indexRecipes, type RecipeIndex } from '@/lib/recipes/recipe-index';
import { createI18n } from './create-i18n';

/** Tags and meals are searched by the names that the screens give them. */
export const recipeIndexFor = cached((language: Language): RecipeIndex => {
  const { t } = createI18n(language);
  return indexRecipes(recipes, language, (tag, lng) =>
    t(isMeal(tag) ? `common.meals.${tag}` : `recipes.tags.${tag}`, { lng }),
  );
});

function isMeal(tag: Tag | Meal): tag is Meal {
  return meals.some((meal) => meal === tag);
}
