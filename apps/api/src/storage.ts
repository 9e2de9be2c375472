import type { Logger } from 'pino';
import { openDatabase } from './db/database';
import {
  countInDatabase,
  createRateLimits,
  type RateLimits,
} from './http/rate-limits';
import { createCatalog, type Catalog } from './modules/barcode/catalog';
import type { Settings } from './settings';

/** Everything that the server keeps between requests. */
export interface Storage {
  catalog: Catalog;
  limits: RateLimits;
  isReachable(): Promise<boolean>;
  close(): Promise<void>;
}

export async function openStorage(
  databaseUrl: string,
  settings: Settings,
  logger: Logger,
): Promise<Storage> {
  const database = await openDatabase(databaseUrl, logger);
  return {
    catalog: createCatalog(database),
    limits: createRateLimits(settings, countInDatabase(database)),
    isReachable: () =>
      database.execute('select 1').then(
        () => true,
        () => false,
      ),
    close: () => database.$client.end(),
  };
}
