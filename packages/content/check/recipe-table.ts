import type { Catalog } from '../src/catalog';
import { firstPhaseOf, type Dish } from '../src/dish';
import { kcalPerServing, proteinRowPercent } from './nutrition-rules';

/** The figures that a writer balances a recipe by, per serving. */
export function formatRecipeTable(dishes: Dish[], catalog: Catalog): string {
  const idWidth = Math.max(0, ...dishes.map((dish) => dish.id.length));
  const line = (id: string, cells: (string | number)[]): string =>
    id.padEnd(idWidth) + cells.map((cell) => String(cell).padStart(9)).join('');

  return [
    line('recipe', ['phase', 'minutes', 'kcal', 'protein', 'share']),
    ...dishes.map((dish) =>
      line(dish.id, [
        firstPhaseOf(dish),
        dish.totalMinutes,
        kcalPerServing(dish, catalog),
        `${dish.proteinPerServing_g} g`,
        `${proteinRowPercent(dish, catalog)}%`,
      ]),
    ),
  ].join('\n');
}
