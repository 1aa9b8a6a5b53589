import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseConnection } from '../../database/connection';
import { prepareDatabase } from '../../database/migrations';
import { writeHousehold } from '../../database/writeHousehold';
import type { Household } from '../../domain/types';
import { createSqlJsConnection } from './sqlJsConnection';

const STORAGE_KEY = 'database';

const sqlJs = initSqlJs({ locateFile: () => sqlWasmUrl });

/** Opens the stored database file, and stores it again after every commit. */
export async function openBrowserDatabase(): Promise<DatabaseConnection> {
  const database = new (await sqlJs).Database(
    await get<Uint8Array>(STORAGE_KEY),
  );
  const connection = createSqlJsConnection(database);

  function storeFile() {
    set(STORAGE_KEY, database.export());
    // Exporting reopens the database, which resets this pragma.
    database.run('PRAGMA foreign_keys = ON');
  }

  return {
    execute(sql, parameters) {
      const rows = connection.execute(sql, parameters);
      if (sql === 'COMMIT') {
        // After the next paint, because copying the file is not part of the app's work.
        requestAnimationFrame(() => setTimeout(storeFile));
      }
      return rows;
    },
  };
}

/** Takes effect at the next page load. */
export async function storeHousehold(household: Household): Promise<void> {
  const database = new (await sqlJs).Database();
  const connection = createSqlJsConnection(database);
  prepareDatabase(connection);
  writeHousehold(connection, household);
  await set(STORAGE_KEY, database.export());
}
