import { weakMapMemoize } from 'reselect';
import { getDayNumber } from './dates';
import type { Dinner, LocalDate, MealLog } from './types';

/** The days since a dinner that has no log. It outranks every real count. */
export const NEVER = Infinity;

const ALMOST_DUE_FRACTION = 0.6;

export type FreshnessLevel = 'fresh' | 'almostDue' | 'due';

export interface Freshness {
  daysSince: number;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  level: FreshnessLevel;
}

/** Maps each dinner id to the day number of its latest log. `logs` is sorted by date. */
export const indexLatestLogDays = weakMapMemoize(
  (logs: readonly MealLog[]): ReadonlyMap<string | null, number> => {
    const latestDays = new Map<string | null, number>();
    for (let index = logs.length - 1; index >= 0; index -= 1) {
      const { dinnerId, date } = logs[index] as MealLog;
      if (!latestDays.has(dinnerId)) {
        latestDays.set(dinnerId, getDayNumber(date));
      }
    }
    return latestDays;
  },
);

/** A log dated after `date`, which travel can cause, counts as 0 days. */
export function createDaysSinceLookup(
  logs: readonly MealLog[],
  date: LocalDate,
): (dinner: Dinner) => number {
  const latestDays = indexLatestLogDays(logs);
  const dayNumber = getDayNumber(date);
  return dinner =>
    Math.max(0, dayNumber - (latestDays.get(dinner.id) ?? -NEVER));
}

export function getDaysSince(
  logs: readonly MealLog[],
  dinner: Dinner,
  date: LocalDate,
): number {
  return createDaysSinceLookup(logs, date)(dinner);
}

export function getFreshness(dinner: Dinner, daysSince: number): Freshness {
  const fraction = Math.min(1, daysSince / dinner.frequencyDays);
  if (fraction === 1) {
    return { daysSince, fraction, level: 'due' };
  }
  return {
    daysSince,
    fraction,
    level: fraction < ALMOST_DUE_FRACTION ? 'fresh' : 'almostDue',
  };
}
