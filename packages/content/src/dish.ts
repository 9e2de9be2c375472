import type { Catalog } from './catalog';
import type {
  LocaleFiles,
  RecipeFile,
  RecipeFileRow,
  RecipeFileStep,
  RecipeText,
} from './file-formats';
import { collectLocalized } from './languages';
import type { Ingredient, Recipe, RecipeIngredient, StepDetail } from './types';
import { derivedTags, phases, type DerivedTag, type Phase } from './vocabulary';

const quickMinutes = 30;

/** A recipe without its picture. */
export type Dish = Omit<Recipe, 'glyph' | 'tint'>;

export function buildDish(
  file: RecipeFile,
  catalog: Catalog,
  texts: LocaleFiles<RecipeText> = {},
): Dish {
  const { id, meals, servings, totalMinutes } = file;
  const foods = file.ingredients.map((row) => catalog.getIngredient(row.key));
  const rows = file.ingredients.map((row) => buildRow(row, catalog));
  return {
    id,
    title: collectLocalized(
      file.title,
      (language) => texts[language]?.[id]?.title,
    ),
    phases: phases.filter((phase) =>
      foods.every((food) => food.firstPhase <= phase),
    ),
    meals,
    tags: [...deriveTags(foods, totalMinutes), ...file.tags],
    servings,
    totalMinutes,
    proteinPerServing_g: Math.round(
      catalog.nutritionOf(rows).protein_g / servings,
    ),
    ingredients: rows,
    steps: collectLocalized(
      file.steps.map((step) => step.text),
      (language) => texts[language]?.[id]?.steps,
    ),
    stepDetails: file.steps.map(buildStepDetail),
  };
}

/** The phase that a recipe starts in. The last phase allows every recipe. */
export function firstPhaseOf(recipe: Pick<Recipe, 'phases'>): Phase {
  return recipe.phases[0] ?? 4;
}

export function rowIdOf(row: RecipeFileRow): string {
  return row.id ?? row.key;
}

function buildRow(row: RecipeFileRow, catalog: Catalog): RecipeIngredient {
  const { text, aisle } = catalog.getIngredient(row.key);
  return {
    id: rowIdOf(row),
    name: collectLocalized(text.en.name, (language) => text[language]?.name),
    qty: row.qty,
    unit: row.unit,
    isProtein: row.isProtein ?? false,
    canonicalKey: row.key,
    aisle,
  };
}

function buildStepDetail({
  adds = [],
  timerMinutes,
}: RecipeFileStep): StepDetail {
  if (timerMinutes === undefined) return { rowIds: adds };
  return { rowIds: adds, timerSec: Math.round(timerMinutes * 60) };
}

function deriveTags(foods: Ingredient[], totalMinutes: number): DerivedTag[] {
  const sources = foods.flatMap((food) => food.animalSource ?? []);
  const applies: Record<DerivedTag, boolean> = {
    vegetarian: !sources.includes('meat') && !sources.includes('seafood'),
    vegan: sources.length === 0,
    dairyFree: !sources.includes('dairy'),
    quick: totalMinutes <= quickMinutes,
  };
  return derivedTags.filter((tag) => applies[tag]);
}
