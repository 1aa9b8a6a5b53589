import {
  getDinnerSearchKey,
  listActiveDinners,
  listArchivedDinners,
} from './dinnerLookup';
import { createDaysSinceLookup } from './freshness';
import { getSearchKey } from './names';
import { rankDinners } from './ranking';
import type { Dinner, LocalDate, MealLog } from './types';

export interface MenuEntry {
  dinner: Dinner;
  daysSince: number;
}

export interface Menu {
  /** Most overdue first. */
  active: MenuEntry[];
  archived: MenuEntry[];
}

export function buildMenu(
  dinners: readonly Dinner[],
  logs: readonly MealLog[],
  today: LocalDate,
): Menu {
  const getDays = createDaysSinceLookup(logs, today);
  const createEntry = (dinner: Dinner) => ({
    dinner,
    daysSince: getDays(dinner),
  });
  return {
    // Menu follows the bars, so it divides by frequency in both rotation modes.
    active: rankDinners(listActiveDinners(dinners), 'favourites', getDays).map(
      createEntry,
    ),
    archived: listArchivedDinners(dinners).map(createEntry),
  };
}

export function searchMenu<Entry extends MenuEntry>(
  entries: readonly Entry[],
  query: string,
): Entry[] {
  const queryKey = getSearchKey(query);
  return entries.filter(entry =>
    getDinnerSearchKey(entry.dinner).includes(queryKey),
  );
}
