import { recipes, type Language } from '@lovage/content';
import { cached } from '@/lib/cached';
import { indexRecipes, type RecipeIndex } from '@/lib/recipes/recipe-index';
import { createI18n } from './create-i18n';

/** Tags are searched by the names that the screens give them. */
export const recipeIndexFor = cached((language: Language): RecipeIndex => {
  const { t } = createI18n(language);
  return indexRecipes(recipes, language, (tag, lng) =>
    t(`recipes.tags.${tag}`, { lng }),
  );
});
