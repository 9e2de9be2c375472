// The shapes of the files in data/. The content check holds the files to them,
// so the app takes them on trust and validates nothing at start-up.
import type { Language } from './languages';
import type { Unit, UnitKind } from './units';
import type {
  Aisle,
  Allergen,
  AnimalSource,
  Meal,
  Phase,
  Tint,
  WrittenTag,
} from './vocabulary';

export interface CatalogEntry {
  aisle: Aisle;
  firstPhase: Phase;
  measuredBy: UnitKind;
  /** Left out for what is weighed and wholly edible. */
  gramsPerUnit?: number;
  /** In grams, millilitres or pieces. */
  usualPack: number;
  isLiquid?: boolean;
  isStaple?: boolean;
  isOnTap?: boolean;
  animalSource?: AnimalSource;
  allergens?: Allergen[];
  /** The food's number in USDA Standard Reference 28. */
  usda: string;
  per100g: [
    kcal: number,
    protein: number,
    carbs: number,
    fat: number,
    fiber: number,
  ];
}

export interface RecipeFileRow {
  /** Only a second row of the same ingredient needs one. */
  id?: string;
  key: string;
  qty: number;
  unit: Unit;
  isProtein?: boolean;
}

export interface RecipeFileStep {
  text: string;
  adds?: string[];
  timerMinutes?: number;
}

export interface RecipeFile {
  id: string;
  title: string;
  meals: Meal[];
  tags: WrittenTag[];
  servings: number;
  totalMinutes: number;
  ingredients: RecipeFileRow[];
  steps: RecipeFileStep[];
}

export interface RecipeText {
  title: string;
  steps: string[];
}

export interface Picture {
  /** An icon set and an icon of it: "lucide:fish". */
  glyph: string;
  tint: Tint;
}

/** One file a language, each with its texts by recipe id or ingredient key. */
export type LocaleFiles<T> = Partial<Record<Language, Record<string, T>>>;
