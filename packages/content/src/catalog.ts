import { buildIngredient } from './build-ingredient';
import type { CatalogEntry, LocaleFiles } from './file-formats';
import { collectLocalized } from './languages';
import type { Ingredient, IngredientText, Nutrition } from './types';
import { unitFacts, type Quantity } from './units';

type MeasuredRow = Quantity & { canonicalKey: string };

export interface Catalog {
  ingredients: Ingredient[];
  findIngredient: (key: string) => Ingredient | undefined;
  /** For keys from bundled recipes. Throws on a key that the catalog lacks. */
  getIngredient: (key: string) => Ingredient;
  /** The total of the rows, unrounded. */
  nutritionOf: (rows: readonly MeasuredRow[]) => Nutrition;
}

/** The app builds it from the bundled files, and the content check from disk. */
export function buildCatalog(
  entries: Record<string, CatalogEntry>,
  texts: LocaleFiles<IngredientText>,
): Catalog {
  const ingredients = Object.entries(entries).map(([key, entry]) => {
    const english = texts.en?.[key];
    if (!english) throw new Error(`Ingredient "${key}" has no English name`);
    const text = collectLocalized(
      english,
      (language) => texts[language]?.[key],
    );
    return buildIngredient(key, entry, text);
  });
  const byKey = new Map(ingredients.map((each) => [each.canonicalKey, each]));

  function findIngredient(key: string): Ingredient | undefined {
    return byKey.get(key);
  }

  function getIngredient(key: string): Ingredient {
    const ingredient = byKey.get(key);
    if (!ingredient) throw new Error(`Unknown ingredient "${key}"`);
    return ingredient;
  }

  function nutritionOf(rows: readonly MeasuredRow[]): Nutrition {
    const total = { kcal: 0, protein_g: 0, carbs_g: 0, fat_g: 0, fiber_g: 0 };
    for (const { canonicalKey, qty, unit } of rows) {
      const { gramsPerUnit, per100g } = getIngredient(canonicalKey);
      const hectograms = (qty * unitFacts[unit].size * gramsPerUnit) / 100;
      total.kcal += per100g.kcal * hectograms;
      total.protein_g += per100g.protein_g * hectograms;
      total.carbs_g += per100g.carbs_g * hectograms;
      total.fat_g += per100g.fat_g * hectograms;
      total.fiber_g += per100g.fiber_g * hectograms;
    }
    return total;
  }

  return { ingredients, findIngredient, getIngredient, nutritionOf };
}
