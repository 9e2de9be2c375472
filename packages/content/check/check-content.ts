import type { Language } from '../src/languages';
import { checkCollection, unusedIngredients } from './collection-rules';
import { faultsIn, type Fault } from './fault';
import { checkLanguage } from './locale-files';
import { checkPictures } from './picture-rules';
import { readCatalog } from './read-catalog';
import { listRecipeIds, readRecipes } from './read-recipes';
import { checkWellness } from './wellness';

/** English stands for everything that is not a translation, too. */
export function checkContent(
  dataDir: string,
  languages: readonly Language[],
): Fault[] {
  const { value: catalog, faults: catalogFaults } = readCatalog(dataDir);
  if (!catalog) return catalogFaults;

  const { dishes, faults: recipeFaults } = readRecipes(dataDir, catalog);
  const languageFaults = languages.flatMap((language) =>
    checkLanguage(dataDir, language, dishes),
  );
  if (!languages.includes('en')) return languageFaults;

  return [
    ...catalogFaults,
    ...recipeFaults,
    ...faultsIn('recipes', checkCollection(dishes)),
    ...faultsIn('ingredients.json', unusedIngredients(catalog, dishes)),
    ...checkPictures(dataDir, listRecipeIds(dataDir)),
    ...checkWellness(dataDir),
    ...languageFaults,
  ];
}
