import { pino } from 'pino';
import { openDatabase } from '../src/db/database';
import {
  importProducts,
  type ImportCounts,
} from '../src/modules/barcode/import-products';
import { runCommand } from '../src/run-command';
import { readDatabaseUrl } from '../src/settings';

const progressEveryMilliseconds = 2000;
let lastProgress = Date.now();

function showProgress({ imported, skipped }: ImportCounts): void {
  if (Date.now() - lastProgress < progressEveryMilliseconds) return;
  lastProgress = Date.now();
  console.log(`${imported} imported, ${skipped} skipped …`);
}

await runCommand(async () => {
  const [path, ...extra] = process.argv.slice(2);
  if (!path || extra.length > 0)
    throw new Error('Usage: npm run products:import -- FILE');

  const database = await openDatabase(readDatabaseUrl(process.env), pino());
  const { imported, skipped } = await importProducts(
    database,
    path,
    showProgress,
  );
  await database.$client.end();
  console.log(
    `Imported ${imported} products. Skipped ${skipped} rows with no name, no barcode of 8 to 14 digits, or the wrong number of columns.`,
  );
});
