import type { Localized } from './languages';
import type { Quantity, Unit, UnitKind } from './units';
import type {
  Aisle,
  Allergen,
  AnimalSource,
  Meal,
  Phase,
  Tag,
  Tint,
} from './vocabulary';

export interface Nutrition {
  kcal: number;
  protein_g: number;
  carbs_g: number;
  fat_g: number;
  fiber_g: number;
}

export type PluralForms = { other: string } & Partial<
  Record<Intl.LDMLPluralRule, string>
>;

export interface IngredientText {
  /** As on a pantry shelf: "eggs", "garlic", "olive oil". */
  name: string;
  /** What follows a number, for counted ingredients: "garlic cloves". */
  forms?: PluralForms;
  /** The measure word that Japanese and Thai put with the number: 2片. */
  counter?: string;
  /** Other names that people type. A shared one ("fish") is a general word. */
  synonyms: string[];
  /** Which kind to buy, where a product often hides sugar or gluten. */
  note?: string;
}

export interface Ingredient {
  canonicalKey: string;
  text: Localized<IngredientText>;
  aisle: Aisle;
  firstPhase: Phase;
  /** Every recipe measures the ingredient in this kind of unit. */
  measuredBy: UnitKind;
  /** The edible weight of one gram, millilitre or piece. */
  gramsPerUnit: number;
  /** A trace of a liquid is "a few drops", and of anything else "a pinch". */
  isLiquid: boolean;
  /** Oils, vinegar, salt and dried spices: never deducted and never low. */
  isStaple: boolean;
  /** Tap water is in no pantry match and on no shopping list. */
  isOnTap: boolean;
  /** What one usually buys, offered when stocking the pantry. */
  usualPack: Quantity;
  allergens: Allergen[];
  /** Absent for whatever is vegan. */
  animalSource?: AnimalSource | undefined;
  per100g: Nutrition;
}

export interface RecipeIngredient {
  /** Unique within its recipe. */
  id: string;
  name: Localized<string>;
  qty: number;
  unit: Unit;
  isProtein: boolean;
  canonicalKey: string;
  aisle: Aisle;
}

export interface StepDetail {
  /** The ids of the ingredient rows that this step adds. */
  rowIds: string[];
  timerSec?: number;
}

export interface Recipe {
  id: string;
  title: Localized<string>;
  phases: Phase[];
  meals: Meal[];
  tags: Tag[];
  servings: number;
  /** From start to table, with any resting or chilling. */
  totalMinutes: number;
  proteinPerServing_g: number;
  ingredients: RecipeIngredient[];
  steps: Localized<string[]>;
  /** One for each step, in the same order. */
  stepDetails: StepDetail[];
  /** The recipe's picture, as an SVG document drawn in `currentColor`. */
  glyph: string;
  tint: Tint;
}
