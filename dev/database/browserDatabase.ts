import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlConnection } from '../../src/services/storage';
import { createSqlJsConnection } from './sqlJsConnection';

const STORAGE_KEY = 'database';
const TRANSACTION_STATEMENT = /^(begin|commit|rollback)\b/;
const WRITE_STATEMENT = /^(commit|insert|update|delete)\b/;

/** Opens an in-memory SQLite database that is saved to IndexedDB on commit. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const [sqlJs, savedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const database = new sqlJs.Database(savedBytes);
  const connection = createSqlJsConnection(database);

  async function saveDatabase() {
    const start = performance.now();
    const bytes = database.export();
    // export() reopens the database, which resets its pragmas.
    database.run('pragma foreign_keys = on');
    await set(STORAGE_KEY, bytes);
    // A phone has no such step, so the benchmarks report it separately.
    performance.measure('database-save', { start });
  }

  let isInTransaction = false;

  return {
    async execute(sql, parameters) {
      if (TRANSACTION_STATEMENT.test(sql)) {
        isInTransaction = sql.startsWith('begin');
      }
      const result = await connection.execute(sql, parameters);
      if (!isInTransaction && WRITE_STATEMENT.test(sql)) {
        await saveDatabase();
      }
      return result;
    },
  };
}
