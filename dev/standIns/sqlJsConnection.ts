import type { Database } from 'sql.js';
import type { DatabaseConnection, SqlRow } from '../../database/connection';

/** Runs the production SQL on SQLite compiled to WebAssembly. */
export function createSqlJsConnection(database: Database): DatabaseConnection {
  return {
    execute(sql, parameters = []) {
      const [result] = database.exec(sql, [...parameters]);
      if (!result) {
        return [];
      }
      return result.values.map(values => {
        const row: Record<string, unknown> = {};
        result.columns.forEach((column, index) => {
          row[column] = values[index];
        });
        return row as SqlRow;
      });
    },
  };
}
