import { buildDish, type Dish } from '../src/dish';
import type { RecipeFile } from '../src/file-formats';
import { catalog } from '../src/ingredients';

/** A recipe that breaks no rule until a test changes it. */
export function sampleRecipe(changes: Partial<RecipeFile> = {}): RecipeFile {
  return {
    id: 'fried-salmon',
    title: 'Fried salmon',
    meals: ['dinner'],
    tags: [],
    servings: 2,
    totalMinutes: 15,
    ingredients: [{ key: 'salmon', qty: 400, unit: 'g', isProtein: true }],
    steps: [{ text: 'Fry the salmon.', adds: ['salmon'] }],
    ...changes,
  };
}

export function sampleDish(changes: Partial<RecipeFile> = {}): Dish {
  return buildDish(sampleRecipe(changes), catalog);
}
