import type { Database } from 'sql.js';
import type { SqlConnection } from '../../src/services/storage';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const columnNames = statement.getColumnNames();
        const rows: Record<string, unknown>[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => {
            row[name] = values[index];
          });
          rows.push(row);
        }
        return { rows, rowsAffected: database.getRowsModified() };
      } finally {
        statement.free();
      }
    },
  };
}
