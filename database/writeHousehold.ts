import {
  listAffectedIds,
  type HouseholdChange,
  type TableChange,
} from '../domain/change';
import type { Household, Settings } from '../domain/types';
import {
  runTransaction,
  type DatabaseConnection,
  type SqlValue,
} from './connection';
import { DINNER_TABLE, LOG_TABLE, PLAN_TABLE, type Table } from './tables';

/** Bounds the parameter count of a statement, which SQLite limits to 32,766. */
const ROWS_PER_STATEMENT = 200;

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / ROWS_PER_STATEMENT) },
    (_, index) =>
      items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

function formatPlaceholders(values: readonly unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

/** Deletes every affected row before inserting, so that rows can exchange unique values. */
function writeTable<Row extends { id: string }>(
  connection: DatabaseConnection,
  table: Table<Row>,
  change: TableChange<Row> = {},
): void {
  for (const ids of splitIntoBatches(listAffectedIds(change))) {
    connection.execute(
      `DELETE FROM ${table.name} WHERE id IN ${formatPlaceholders(ids)}`,
      ids,
    );
  }
  insertRows(connection, table, change.save ?? []);
}

function insertRows<Row>(
  connection: DatabaseConnection,
  table: Table<Row>,
  rows: readonly Row[],
): void {
  const columnNames = Object.keys(table.columns).join(', ');
  const columnGetters = Object.values(table.columns);
  const rowPlaceholders = formatPlaceholders(columnGetters);
  for (const batch of splitIntoBatches(rows)) {
    connection.execute(
      `INSERT INTO ${table.name} (${columnNames})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap(row => columnGetters.map(getValue => getValue(row))),
    );
  }
}

function encodeSetting(value: Settings[keyof Settings]): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return value !== null && typeof value === 'object'
    ? JSON.stringify(value)
    : value;
}

function writeSingleRowTables(
  connection: DatabaseConnection,
  {
    cycleServed,
    settings = {},
  }: Pick<HouseholdChange, 'cycleServed' | 'settings'>,
): void {
  if (cycleServed) {
    connection.execute('UPDATE RotationState SET cycleServed = ?', [
      JSON.stringify(cycleServed),
    ]);
  }
  for (const [column, value] of Object.entries(settings)) {
    connection.execute(`UPDATE Settings SET ${column} = ?`, [
      encodeSetting(value),
    ]);
  }
}

export function writeChange(
  connection: DatabaseConnection,
  change: HouseholdChange,
): void {
  runTransaction(connection, () => {
    writeTable(connection, DINNER_TABLE, change.dinners);
    writeTable(connection, LOG_TABLE, change.logs);
    writeTable(connection, PLAN_TABLE, change.plans);
    writeSingleRowTables(connection, change);
  });
}

/** Replaces all stored data with `household` in one transaction. */
export function writeHousehold(
  connection: DatabaseConnection,
  household: Household,
): void {
  runTransaction(connection, () => {
    for (const table of [PLAN_TABLE, LOG_TABLE, DINNER_TABLE]) {
      connection.execute(`DELETE FROM ${table.name}`);
    }
    insertRows(connection, DINNER_TABLE, household.dinners);
    insertRows(connection, LOG_TABLE, household.logs);
    insertRows(connection, PLAN_TABLE, household.plans);
    writeSingleRowTables(connection, household);
  });
}
