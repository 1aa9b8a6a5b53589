import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { DatabaseConnection } from '../database/connection';
import { prepareDatabase } from '../database/migrations';
import { writeHousehold } from '../database/writeHousehold';
import { createSqlJsConnection } from '../dev/standIns/sqlJsConnection';
import type { Household } from '../domain/types';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Opens an in-memory SQLite database: empty, or a copy of the file `bytes`. */
export async function openTestDatabase(
  bytes?: Uint8Array,
): Promise<DatabaseConnection> {
  sqlJs ??= initSqlJs();
  const { Database } = await sqlJs;
  return createSqlJsConnection(new Database(bytes));
}

export async function createSeededDatabase(
  household: Household,
): Promise<DatabaseConnection> {
  const database = await openTestDatabase();
  prepareDatabase(database);
  writeHousehold(database, household);
  return database;
}
