import entries from '../data/ingredients.json';
import { ingredientTexts } from '../data/locales/ingredients';
import { buildCatalog } from './catalog';
import type { CatalogEntry } from './file-formats';

type CatalogFile = Record<keyof typeof entries, CatalogEntry>;

export const catalog = buildCatalog(entries as CatalogFile, ingredientTexts);

export const { ingredients, findIngredient, getIngredient, nutritionOf } =
  catalog;
