import { weakMapMemoize } from 'reselect';
import { getNameKey, getSearchKey } from './names';
import { compareById, compareText } from './sortedRows';
import type { Dinner, Weekday } from './types';

// Rows and tables are immutable, so each lookup is memoized on their identity.

const getDinnerNameKey = weakMapMemoize((dinner: Dinner) =>
  getNameKey(dinner.name),
);

export const getDinnerSearchKey = weakMapMemoize((dinner: Dinner) =>
  getSearchKey(dinner.name),
);

const indexById = weakMapMemoize(
  (dinners: readonly Dinner[]) =>
    new Map(dinners.map(dinner => [dinner.id, dinner])),
);

const indexByNameKey = weakMapMemoize(
  (dinners: readonly Dinner[]) =>
    new Map(dinners.map(dinner => [getDinnerNameKey(dinner), dinner])),
);

const sortByName = weakMapMemoize((dinners: readonly Dinner[]) =>
  dinners
    .map(dinner => ({ dinner, key: getDinnerSearchKey(dinner) }))
    .sort(
      (first, second) =>
        compareText(first.key, second.key) ||
        compareById(first.dinner, second.dinner),
    )
    .map(entry => entry.dinner),
);

/** Returns the non-archived dinners in name order. */
export const listActiveDinners = weakMapMemoize(
  (dinners: readonly Dinner[]): readonly Dinner[] =>
    sortByName(dinners).filter(dinner => !dinner.archived),
);

/** Returns the non-archived quick dinners in name order. */
export const listQuickDinners = weakMapMemoize(
  (dinners: readonly Dinner[]): readonly Dinner[] =>
    listActiveDinners(dinners).filter(dinner => dinner.effort === 'quick'),
);

const listFixedDinners = weakMapMemoize((dinners: readonly Dinner[]) =>
  listActiveDinners(dinners).filter(dinner => dinner.fixedWeekday !== null),
);

/** Returns the archived dinners in name order. */
export function listArchivedDinners(dinners: readonly Dinner[]): Dinner[] {
  return sortByName(dinners).filter(dinner => dinner.archived);
}

export function findDinnerById(
  dinners: readonly Dinner[],
  id: string | null | undefined,
): Dinner | undefined {
  return id ? indexById(dinners).get(id) : undefined;
}

/** Ignores case and includes archived dinners. */
export function findDinnerByName(
  dinners: readonly Dinner[],
  name: string,
): Dinner | undefined {
  return indexByNameKey(dinners).get(getNameKey(name));
}

export function findFixedDinner(
  dinners: readonly Dinner[],
  weekday: Weekday,
): Dinner | undefined {
  return listFixedDinners(dinners).find(
    dinner => dinner.fixedWeekday === weekday,
  );
}
