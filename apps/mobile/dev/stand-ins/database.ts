import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '@/db/database';
import { fillWithSample } from '../sample-data';

const storageKey = 'lovage.database';

// Read at once, since the router soon rewrites the address.
const query = new URLSearchParams(location.search);

/** Real SQLite in memory. With `?sample` it holds sample data and isn't kept. */
export async function openDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });

  if (query.has('sample')) {
    const db = drizzle(new sqlJs.Database());
    await fillWithSample(db, query);
    return db;
  }

  const saved = localStorage.getItem(storageKey);
  const sqlite = new sqlJs.Database(
    saved ? Uint8Array.fromBase64(saved) : null,
  );
  // Exporting reopens the connection and drops its triggers, so it waits until the page closes.
  addEventListener('pagehide', () =>
    localStorage.setItem(storageKey, sqlite.export().toBase64()),
  );
  return drizzle(sqlite);
}
