import type { Catalog } from '../src/catalog';
import type { Dish } from '../src/dish';
import type { Meal } from '../src/vocabulary';

const leastProteinGrams = 15;
const leastProteinPercent = 70;

const plausibleKcal: Record<Meal, { least: number; most: number }> = {
  breakfast: { least: 250, most: 650 },
  lunch: { least: 350, most: 800 },
  dinner: { least: 350, most: 800 },
  snack: { least: 50, most: 350 },
};

export function checkNutrition(dish: Dish, catalog: Catalog): string[] {
  return [
    ...brokenBoostRules(dish, catalog),
    ...implausibleCalories(dish, catalog),
  ];
}

export function kcalPerServing(dish: Dish, catalog: Catalog): number {
  return Math.round(catalog.nutritionOf(dish.ingredients).kcal / dish.servings);
}

/** How much of the protein comes from the rows that a boost raises. */
export function proteinRowPercent(dish: Dish, catalog: Catalog): number {
  const proteinRows = dish.ingredients.filter((row) => row.isProtein);
  const total = catalog.nutritionOf(dish.ingredients).protein_g;
  if (total === 0) return 0;
  return Math.floor((catalog.nutritionOf(proteinRows).protein_g / total) * 100);
}

export function isMain(dish: Dish): boolean {
  return dish.meals.includes('lunch') || dish.meals.includes('dinner');
}

function brokenBoostRules(dish: Dish, catalog: Catalog): string[] {
  if (!dish.ingredients.some((row) => row.isProtein)) {
    return isMain(dish) ? ['a lunch or dinner needs a protein row'] : [];
  }

  const messages = [];
  const grams = dish.proteinPerServing_g;
  if (grams < leastProteinGrams) {
    messages.push(
      `${grams} g of protein a serving; a boost needs ${leastProteinGrams} g`,
    );
  }
  const percent = proteinRowPercent(dish, catalog);
  if (percent < leastProteinPercent) {
    messages.push(
      `protein rows give ${percent}% of the protein; a boost needs ${leastProteinPercent}%`,
    );
  }
  return messages;
}

function implausibleCalories(dish: Dish, catalog: Catalog): string[] {
  const kcal = kcalPerServing(dish, catalog);
  const least = Math.min(
    ...dish.meals.map((meal) => plausibleKcal[meal].least),
  );
  const most = Math.max(...dish.meals.map((meal) => plausibleKcal[meal].most));
  if (kcal >= least && kcal <= most) return [];
  return [
    `${kcal} kcal a serving is implausible; expected ${least} to ${most}`,
  ];
}
