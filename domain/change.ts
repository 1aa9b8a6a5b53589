import { DEFAULT_DEVICE_SETTINGS } from './household';
import { compareByDate, compareById, findLowerBound } from './sortedRows';
import type { Dinner, Household, MealLog, PlanEntry, Settings } from './types';

export interface TableChange<Row> {
  /** Rows to insert, or to replace the stored rows that have the same ids. */
  save?: readonly Row[];
  deleteIds?: readonly string[];
}

/** The description of one write. Omitted parts stay as they are. */
export interface HouseholdChange {
  dinners?: TableChange<Dinner>;
  logs?: TableChange<MealLog>;
  plans?: TableChange<PlanEntry>;
  cycleServed?: readonly string[];
  settings?: Partial<Settings>;
}

export function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map(row => row.id);
}

export function listAffectedIds({
  save = [],
  deleteIds = [],
}: TableChange<{ id: string }> = {}): string[] {
  return [...listIds(save), ...deleteIds];
}

/** Returns the indexes of the stored rows that `change` replaces or deletes, highest first. */
function findAffectedIndexes<Row extends { id: string }>(
  rows: readonly Row[],
  change: TableChange<Row>,
): number[] {
  const remainingIds = new Set(listAffectedIds(change));
  const indexes: number[] = [];
  // Searches from the end, because the affected rows are nearly always recent.
  for (
    let index = rows.length - 1;
    index >= 0 && remainingIds.size > 0;
    index -= 1
  ) {
    if (remainingIds.delete((rows[index] as Row).id)) {
      indexes.push(index);
    }
  }
  return indexes;
}

function applyTableChange<Row extends { id: string }>(
  rows: readonly Row[],
  change: TableChange<Row> = {},
  compare: (first: Row, second: Row) => number,
): readonly Row[] {
  if (listAffectedIds(change).length === 0) {
    return rows;
  }
  const nextRows = rows.slice();
  for (const index of findAffectedIndexes(rows, change)) {
    nextRows.splice(index, 1);
  }
  for (const savedRow of change.save ?? []) {
    const index = findLowerBound(nextRows, row => compare(row, savedRow) < 0);
    nextRows.splice(index, 0, savedRow);
  }
  return nextRows;
}

/** Parts that `change` omits keep their identity, so memoized lookups stay valid. */
export function applyChange(
  household: Household,
  change: HouseholdChange,
): Household {
  return {
    dinners: applyTableChange(household.dinners, change.dinners, compareById),
    logs: applyTableChange(household.logs, change.logs, compareByDate),
    plans: applyTableChange(household.plans, change.plans, compareByDate),
    cycleServed: change.cycleServed ?? household.cycleServed,
    settings: change.settings
      ? { ...household.settings, ...change.settings }
      : household.settings,
  };
}

function invertTableChange<Row extends { id: string }>(
  rows: readonly Row[],
  change: TableChange<Row>,
): TableChange<Row> {
  const previousRows = findAffectedIndexes(rows, change).map(
    index => rows[index] as Row,
  );
  const previousIds = new Set(listIds(previousRows));
  return {
    save: previousRows,
    deleteIds: listAffectedIds(change).filter(id => !previousIds.has(id)),
  };
}

/** Returns the change that restores `household` after `change` has been applied. */
export function invertChange(
  household: Household,
  change: HouseholdChange,
): HouseholdChange {
  const { dinners, logs, plans, cycleServed, settings } = change;
  return {
    dinners: dinners && invertTableChange(household.dinners, dinners),
    logs: logs && invertTableChange(household.logs, logs),
    plans: plans && invertTableChange(household.plans, plans),
    cycleServed: cycleServed && household.cycleServed,
    settings:
      settings &&
      Object.fromEntries(
        Object.entries(household.settings).filter(([key]) => key in settings),
      ),
  };
}

/** True when `change` touches nothing but the phone's own bookkeeping. */
export function isDeviceOnlyChange({
  settings = {},
  ...tables
}: HouseholdChange): boolean {
  return (
    Object.keys(tables).length === 0 &&
    Object.keys(settings).every(key => key in DEFAULT_DEVICE_SETTINGS)
  );
}
