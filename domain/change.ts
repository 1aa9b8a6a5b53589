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

function applyTableChange<Row extends { id: string }>(
  rows: readonly Row[],
  change: TableChange<Row> | undefined,
  compare: (first: Row, second: Row) => number,
): readonly Row[] {
  const affectedIds = new Set(listAffectedIds(change));
  if (affectedIds.size === 0) {
    return rows;
  }
  const nextRows = rows.filter(row => !affectedIds.has(row.id));
  for (const savedRow of change?.save ?? []) {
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
  const affectedIds = new Set(listAffectedIds(change));
  const previousRows = rows.filter(row => affectedIds.has(row.id));
  const previousIds = new Set(listIds(previousRows));
  return {
    save: previousRows,
    deleteIds: [...affectedIds].filter(id => !previousIds.has(id)),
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
