import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/storage';

/** Makes a failed migration roll back, which the stock adapter does not. */
class TransactionalDdlAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function createDriver(sqlConnection: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const result = await sqlConnection.execute(sql, [
        ...parameters,
      ] as SqlValue[]);
      return {
        rows: result.rows as Row[],
        numAffectedRows: BigInt(result.rowsAffected),
      };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  // There is one connection, so a mutex keeps other statements out of a transaction.
  let lockReleased = Promise.resolve();
  let releaseLock = () => {};

  return {
    async init() {
      await sqlConnection.execute('pragma foreign_keys = on');
    },
    acquireConnection: () =>
      new Promise(resolve => {
        lockReleased = lockReleased.then(
          () =>
            new Promise(release => {
              releaseLock = release;
              resolve(connection);
            }),
        );
      }),
    async releaseConnection() {
      releaseLock();
    },
    async beginTransaction() {
      await sqlConnection.execute('begin immediate');
    },
    async commitTransaction() {
      await sqlConnection.execute('commit');
    },
    async rollbackTransaction() {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already.
      // "rollback" then fails, and must not mask the original error.
      await sqlConnection.execute('rollback').catch(() => {});
    },
    async destroy() {},
  };
}

export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlConnection),
    createAdapter: () => new TransactionalDdlAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: database => new SqliteIntrospector(database),
  };
}
