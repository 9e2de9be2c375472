import type { Catalog } from '../src/catalog';
import { firstPhaseOf, type Dish } from '../src/dish';
import { phases, type Phase } from '../src/vocabulary';
import { without } from './lists';
import { isMain } from './nutrition-rules';

const recipesStartingIn: Record<Phase, number> = { 1: 34, 2: 22, 3: 18, 4: 12 };

/** Each figure is a floor, so that a new recipe needs no change here. */
export function checkCollection(dishes: Dish[]): string[] {
  const startingIn = (phase: Phase): Dish[] =>
    dishes.filter((dish) => firstPhaseOf(dish) === phase);
  const phaseOne = startingIn(1);
  const breakfasts = phaseOne.filter((dish) =>
    dish.meals.includes('breakfast'),
  );
  const snacks = phaseOne.filter((dish) => dish.meals.includes('snack'));
  const quick = dishes.filter((dish) => dish.tags.includes('quick'));

  return [
    ...phases.flatMap((phase) =>
      atLeast(
        recipesStartingIn[phase],
        `recipes that start in phase ${phase}`,
        startingIn(phase),
      ),
    ),
    ...atLeast(7, 'phase 1 breakfasts', breakfasts),
    ...atLeast(18, 'phase 1 lunches or dinners', phaseOne.filter(isMain)),
    ...atLeast(6, 'phase 1 snacks', snacks),
    ...atLeast(Math.ceil(dishes.length / 2), 'quick recipes', quick),
    ...atLeast(25, 'vegetarian recipes', dishes.filter(isVegetarian)),
    ...atLeast(10, 'phase 1 vegetarian recipes', phaseOne.filter(isVegetarian)),
  ];
}

export function unusedIngredients(catalog: Catalog, dishes: Dish[]): string[] {
  const keys = catalog.ingredients.map((each) => each.canonicalKey);
  const usedKeys = dishes.flatMap((dish) =>
    dish.ingredients.map((row) => row.canonicalKey),
  );
  return without(keys, usedKeys).map((key) => `no recipe uses "${key}"`);
}

function atLeast(least: number, kind: string, found: Dish[]): string[] {
  return found.length >= least
    ? []
    : [`needs ${least} ${kind}, has ${found.length}`];
}

function isVegetarian(dish: Dish): boolean {
  return dish.tags.includes('vegetarian');
}
