import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

/**
 * Drizzle's phone driver over sql.js. As with expo-sqlite, running a statement
 * steps it once, and nothing resets or frees it afterwards.
 */
export function withPhoneDriver(sqlite) {
  function prepareSync(source: string) {
    const statement = sqlite.prepare(source);

    function execute(params, readRow) {
      statement.bind(params);
      const rows = statement.step() ? [readRow()] : [];
      return {
        getFirstSync: () => rows[0],
        getAllSync() {
          while (rows.length > 0 && statement.step()) rows.push(readRow());
          return rows;
        },
      };
    }

    return {
      executeSync: (params) => execute(params, () => statement.getAsObject()),
      executeForRawResultSync: (params) =>
        execute(params, () => statement.get()),
    };
  }

  return drizzle({ prepareSync });
}
