import type { Dinner, RotationMode } from './types';

/**
 * Orders `dinners` most overdue first: by days in `equal` mode, and by days
 * divided by `frequencyDays` in `favourites` mode. Ties keep the order of
 * `dinners`, which callers pass in name order.
 */
export function rankDinners(
  dinners: readonly Dinner[],
  mode: RotationMode,
  getDays: (dinner: Dinner) => number,
): Dinner[] {
  return dinners
    .map((dinner, index) => ({
      dinner,
      index,
      score:
        getDays(dinner) / (mode === 'favourites' ? dinner.frequencyDays : 1),
    }))
    .sort((first, second) =>
      first.score === second.score
        ? first.index - second.index
        : second.score - first.score,
    )
    .map(entry => entry.dinner);
}
