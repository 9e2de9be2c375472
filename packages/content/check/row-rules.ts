import type { Catalog } from '../src/catalog';
import { rowIdOf } from '../src/dish';
import type { RecipeFile, RecipeFileRow } from '../src/file-formats';
import { unitFacts } from '../src/units';
import { isExcluded } from './excluded-foods';
import { repeated, without } from './lists';

export function checkRows(recipe: RecipeFile, catalog: Catalog): string[] {
  const rowIds = recipe.ingredients.map(rowIdOf);
  const addedIds = recipe.steps.flatMap((step) => step.adds ?? []);
  return [
    ...recipe.ingredients.flatMap((row) => checkIngredient(row, catalog)),
    ...repeated(rowIds).map((id) => `two rows have the id "${id}"`),
    ...repeated(addedIds).map((id) => `two steps use the row "${id}"`),
    ...without(rowIds, addedIds).map((id) => `no step uses the row "${id}"`),
    ...without(addedIds, rowIds).map(
      (id) => `a step adds "${id}", which is no row`,
    ),
  ];
}

function checkIngredient(
  { key, unit }: RecipeFileRow,
  catalog: Catalog,
): string[] {
  if (isExcluded(key)) return [`excluded ingredient "${key}"`];
  const ingredient = catalog.findIngredient(key);
  if (!ingredient) return [`unknown ingredient "${key}"`];
  if (unitFacts[unit].kind === ingredient.measuredBy) return [];
  return [`"${key}" is measured by ${ingredient.measuredBy}, not in "${unit}"`];
}
