import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Catalog } from '../src/catalog';
import { buildDish, type Dish } from '../src/dish';
import { faultsIn, type Fault } from './fault';
import { healthClaims } from './health-claims';
import { without } from './lists';
import { checkNutrition } from './nutrition-rules';
import { listJsonFiles, readData, type Reading } from './read-data';
import { checkRows } from './row-rules';
import { recipeSchema } from './schemas';
import { checkStep } from './step-rules';

const indexFile = 'recipes/index.ts';

/** Reads every recipe file. A broken one gives its faults and no dish. */
export function readRecipes(
  dataDir: string,
  catalog: Catalog,
): { dishes: Dish[]; faults: Fault[] } {
  const names = listJsonFiles(dataDir, 'recipes');
  const readings = names.map((name) => readRecipe(dataDir, name, catalog));
  return {
    dishes: readings.flatMap((reading) => reading.value ?? []),
    faults: [
      ...readings.flatMap((reading) => reading.faults),
      ...faultsIn(indexFile, checkIndex(dataDir, names)),
    ],
  };
}

export function listRecipeIds(dataDir: string): string[] {
  return listJsonFiles(dataDir, 'recipes').map((name) =>
    basename(name, '.json'),
  );
}

function readRecipe(
  dataDir: string,
  name: string,
  catalog: Catalog,
): Reading<Dish> {
  const file = `recipes/${name}`;
  const { value: recipe, faults } = readData(dataDir, file, recipeSchema);
  if (!recipe) return { faults };

  const messages = [
    ...(name === `${recipe.id}.json`
      ? []
      : [`the id "${recipe.id}" is not the file's name`]),
    ...healthClaims(recipe.title, 'en').map((message) => `title: ${message}`),
    ...checkRows(recipe, catalog),
    ...recipe.steps.flatMap((step, index) =>
      checkStep(step).map((message) => `step ${index + 1}: ${message}`),
    ),
  ];
  if (recipe.ingredients.some((row) => !catalog.findIngredient(row.key))) {
    return { faults: faultsIn(file, messages) };
  }

  const dish = buildDish(recipe, catalog);
  return {
    value: dish,
    faults: faultsIn(file, [...messages, ...checkNutrition(dish, catalog)]),
  };
}

/** The index is read as text, since importing it fails on any broken recipe. */
function checkIndex(dataDir: string, names: string[]): string[] {
  const path = join(dataDir, indexFile);
  if (!existsSync(path)) return ['missing file'];
  const imported = readFileSync(path, 'utf8').match(/[\w-]+\.json/g) ?? [];
  return [
    ...without(names, imported).map((name) => `lacks ${name}`),
    ...without(imported, names).map(
      (name) => `imports ${name}, which does not exist`,
    ),
  ];
}
