import { weakMapMemoize } from 'reselect';
import { countDaysBetween } from './dates';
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

/** Maps each dinner id to the date of its latest log. `logs` is sorted by date. */
export const indexLatestLogDates = weakMapMemoize(
  (logs: readonly MealLog[]): ReadonlyMap<string | null, LocalDate> => {
    const latestDates = new Map<string | null, LocalDate>();
    logs.forEach(log => latestDates.set(log.dinnerId, log.date));
    return latestDates;
  },
);

/** A log dated after `date`, which travel can cause, counts as 0 days. */
export function getDaysSince(
  logs: readonly MealLog[],
  dinner: Dinner,
  date: LocalDate,
): number {
  const latestDate = indexLatestLogDates(logs).get(dinner.id);
  return latestDate ? Math.max(0, countDaysBetween(latestDate, date)) : NEVER;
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
