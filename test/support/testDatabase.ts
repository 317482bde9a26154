import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../../dev/database/sqlJsConnection';

/** Real SQLite in memory, with injectable failures. */
export async function createTestDatabase(fileBytes = undefined) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  const { execute } = createSqlJsConnection(sqlite);
  let shouldFail = _sql => false;

  return {
    sqlite,
    async execute(sql, parameters = []) {
      if (shouldFail(sql)) {
        throw new Error('database or disk is full');
      }
      return execute(sql, parameters);
    },
    /** Rejects each later statement for which `predicate(sql)` is true. */
    failStatements(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = () => false;
    },
  };
}

export function isWriteStatement(sql) {
  return /^(insert|update|delete|commit)/.test(sql);
}

export async function copyTestDatabase(database) {
  const fileBytes = database.sqlite.export();
  // `export` reopens the database, which resets its pragmas.
  await database.execute('pragma foreign_keys = on');
  return createTestDatabase(fileBytes);
}
