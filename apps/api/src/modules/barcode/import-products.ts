import type { Database } from '../../db/database';
import { saveProducts, type ProductRow } from './catalog';
import { readProductExport } from './product-export';

export interface ImportCounts {
  imported: number;
  skipped: number;
}

const batchSize = 2000;

/** Loads an export one batch at a time. Running it again updates the same products. */
export async function importProducts(
  database: Database,
  path: string,
  onProgress?: (counts: ImportCounts) => void,
): Promise<ImportCounts> {
  const counts = { imported: 0, skipped: 0 };
  let batch: ProductRow[] = [];

  async function saveBatch(): Promise<void> {
    await saveProducts(database, batch);
    counts.imported += batch.length;
    batch = [];
    onProgress?.({ ...counts });
  }

  for await (const product of readProductExport(path)) {
    if (product) batch.push(product);
    else counts.skipped += 1;

    if (batch.length === batchSize) await saveBatch();
  }
  await saveBatch();
  return counts;
}
