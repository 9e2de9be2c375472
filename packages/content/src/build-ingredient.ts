import type { CatalogEntry } from './file-formats';
import type { Localized } from './languages';
import type { Ingredient, IngredientText } from './types';
import type { Unit, UnitKind } from './units';

const baseUnits: Record<UnitKind, Unit> = {
  mass: 'g',
  volume: 'ml',
  count: 'piece',
};

export function buildIngredient(
  canonicalKey: string,
  entry: CatalogEntry,
  text: Localized<IngredientText>,
): Ingredient {
  const [kcal, protein_g, carbs_g, fat_g, fiber_g] = entry.per100g;
  return {
    canonicalKey,
    text,
    aisle: entry.aisle,
    firstPhase: entry.firstPhase,
    measuredBy: entry.measuredBy,
    gramsPerUnit: entry.gramsPerUnit ?? 1,
    isLiquid: entry.isLiquid ?? false,
    isStaple: entry.isStaple ?? false,
    isOnTap: entry.isOnTap ?? false,
    usualPack: { qty: entry.usualPack, unit: baseUnits[entry.measuredBy] },
    allergens: entry.allergens ?? [],
    animalSource: entry.animalSource,
    per100g: { kcal, protein_g, carbs_g, fat_g, fiber_g },
  };
}
