import type { Dinner, RotationMode } from './types';

type GetDays = (dinner: Dinner) => number;

/** Days in `equal` mode, and days divided by `frequencyDays` in `favourites` mode. */
function getScore(
  dinner: Dinner,
  mode: RotationMode,
  getDays: GetDays,
): number {
  return getDays(dinner) / (mode === 'favourites' ? dinner.frequencyDays : 1);
}

/**
 * Orders `dinners` most overdue first. Ties keep the order of `dinners`, which
 * callers pass in name order.
 */
export function rankDinners(
  dinners: readonly Dinner[],
  mode: RotationMode,
  getDays: GetDays,
): Dinner[] {
  return dinners
    .map((dinner, index) => ({
      dinner,
      index,
      score: getScore(dinner, mode, getDays),
    }))
    .sort((first, second) =>
      first.score === second.score
        ? first.index - second.index
        : second.score - first.score,
    )
    .map(entry => entry.dinner);
}

/** Returns at most the first dinner of `rankDinners`, without sorting the rest. */
export function rankTopDinner(
  dinners: readonly Dinner[],
  mode: RotationMode,
  getDays: GetDays,
): Dinner[] {
  const scores = dinners.map(dinner => getScore(dinner, mode, getDays));
  const topIndex = scores.indexOf(
    scores.reduce((top, score) => (score > top ? score : top), 0),
  );
  return dinners.slice(topIndex, topIndex + 1);
}
