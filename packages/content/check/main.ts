import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { languages } from '../src/languages';
import { checkContent } from './check-content';
import { readCatalog } from './read-catalog';
import { readRecipes } from './read-recipes';
import { formatRecipeTable } from './recipe-table';
import { formatReport } from './report';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: 'string' }, table: { type: 'boolean' } },
});

// npm runs a script in its package, and keeps the caller's folder in INIT_CWD.
const dataDir = positionals[0]
  ? resolve(process.env.INIT_CWD ?? '.', positionals[0])
  : resolve(import.meta.dirname, '../data');

const chosen = languages.filter(
  (language) => language === (options.language ?? language),
);
if (chosen.length === 0) {
  console.error(`--language must be one of ${languages.join(', ')}.`);
  process.exit(2);
}

const catalog = options.table ? readCatalog(dataDir).value : undefined;
if (catalog) {
  console.log(formatRecipeTable(readRecipes(dataDir, catalog).dishes, catalog));
} else {
  const faults = checkContent(dataDir, chosen);
  const faultsPerFile = options.language ? 40 : 8;
  console.log(formatReport(faults, faultsPerFile));
  if (faults.length > 0) process.exitCode = 1;
}
