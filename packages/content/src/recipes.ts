import { recipeTexts } from '../data/locales/recipes';
import { recipeFiles } from '../data/recipes';
import { buildDish } from './dish';
import type { RecipeFile } from './file-formats';
import { catalog } from './ingredients';
import { pictureOf } from './pictures';
import type { Recipe } from './types';

export const recipes: Recipe[] = (recipeFiles as RecipeFile[]).map((file) => ({
  ...buildDish(file, catalog, recipeTexts),
  ...pictureOf(file.id),
}));

const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));

export function findRecipe(id: string): Recipe | undefined {
  return recipesById.get(id);
}
