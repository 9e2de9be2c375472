import * as z from 'zod';
import type {
  CatalogEntry,
  Picture,
  RecipeFile,
  RecipeText,
} from '../src/file-formats';
import type { IngredientText } from '../src/types';
import {
  aisles,
  allergens,
  animalSources,
  meals,
  phases,
  tints,
  writtenTags,
} from '../src/vocabulary';

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const text = z.string().trim().min(1);
const positive = z.number().positive();
const nutrient = z.number().min(0).max(100);
const flag = z.boolean().exactOptional();

const catalogEntry = z
  .strictObject({
    aisle: z.enum(aisles),
    firstPhase: z.literal(phases),
    measuredBy: z.enum(['mass', 'volume', 'count']),
    gramsPerUnit: positive.exactOptional(),
    usualPack: positive,
    isLiquid: flag,
    isStaple: flag,
    isOnTap: flag,
    animalSource: z.enum(animalSources).exactOptional(),
    allergens: z.array(z.enum(allergens)).exactOptional(),
    usda: z.string().regex(/^\d{5}$/),
    per100g: z.tuple([
      z.number().min(0).max(902),
      nutrient,
      nutrient,
      nutrient,
      nutrient,
    ]),
  })
  .refine(
    (entry) => entry.measuredBy === 'mass' || entry.gramsPerUnit !== undefined,
    'what is not weighed needs gramsPerUnit',
  );

export const catalogSchema: z.ZodType<Record<string, CatalogEntry>> = z.record(
  slug,
  catalogEntry,
);

export const recipeSchema: z.ZodType<RecipeFile> = z.strictObject({
  id: slug,
  title: text,
  meals: z.array(z.enum(meals)).min(1),
  tags: z.array(z.enum(writtenTags)),
  servings: z.int().min(1).max(12),
  totalMinutes: z.int().positive(),
  ingredients: z
    .array(
      z.strictObject({
        id: slug.exactOptional(),
        key: slug,
        qty: positive,
        unit: z.enum(['g', 'ml', 'tsp', 'tbsp', 'piece']),
        isProtein: flag,
      }),
    )
    .min(1),
  steps: z
    .array(
      z.strictObject({
        text,
        adds: z.array(slug).exactOptional(),
        timerMinutes: positive.exactOptional(),
      }),
    )
    .min(1),
});

export const ingredientTextsSchema: z.ZodType<Record<string, IngredientText>> =
  z.record(
    slug,
    z.strictObject({
      name: text,
      forms: z
        .strictObject({
          one: text.exactOptional(),
          few: text.exactOptional(),
          many: text.exactOptional(),
          other: text,
        })
        .exactOptional(),
      counter: text.exactOptional(),
      synonyms: z.array(text),
      note: text.exactOptional(),
    }),
  );

export const recipeTextsSchema: z.ZodType<Record<string, RecipeText>> =
  z.record(slug, z.strictObject({ title: text, steps: z.array(text) }));

export const picturesSchema: z.ZodType<Record<string, Picture>> = z.record(
  slug,
  z.strictObject({ glyph: text, tint: z.enum(tints) }),
);

export const glyphsSchema = z.record(z.string(), text);

export const stringTreeSchema = z.record(z.string(), z.json());
