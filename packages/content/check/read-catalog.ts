import { buildCatalog, type Catalog } from '../src/catalog';
import { faultsIn } from './fault';
import { without } from './lists';
import { readData, type Reading } from './read-data';
import { catalogSchema, ingredientTextsSchema } from './schemas';

const namesFile = 'locales/en/ingredients.json';

export function readCatalog(dataDir: string): Reading<Catalog> {
  const entries = readData(dataDir, 'ingredients.json', catalogSchema);
  const names = readData(dataDir, namesFile, ingredientTextsSchema);
  if (!entries.value || !names.value) {
    return { faults: [...entries.faults, ...names.faults] };
  }

  const keys = Object.keys(entries.value);
  const namedKeys = Object.keys(names.value);
  const unnamed = without(keys, namedKeys).map((key) => `"${key}" has no name`);
  if (unnamed.length > 0) return { faults: faultsIn(namesFile, unnamed) };

  const catalog = buildCatalog(entries.value, { en: names.value });
  const messages = [
    ...without(namedKeys, keys).map((key) => `"${key}" is not in the catalog`),
    ...catalog.ingredients
      .filter(
        ({ measuredBy, text }) => measuredBy === 'count' && !text.en.forms,
      )
      .map(
        ({ canonicalKey }) => `"${canonicalKey}" is counted, so it needs forms`,
      ),
  ];
  return { value: catalog, faults: faultsIn(namesFile, messages) };
}
