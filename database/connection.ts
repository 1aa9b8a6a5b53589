export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** A synchronous SQLite connection, so that no two writes can interleave. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows. Throws when SQLite reports an error. */
  execute(sql: string, parameters?: readonly SqlValue[]): SqlRow[];
}

export function runTransaction(
  connection: DatabaseConnection,
  write: () => void,
): void {
  connection.execute('BEGIN IMMEDIATE');
  try {
    write();
    connection.execute('COMMIT');
  } catch (error) {
    try {
      connection.execute('ROLLBACK');
    } catch {
      // SQLite has already rolled back after an error such as SQLITE_FULL.
    }
    throw error;
  }
}
