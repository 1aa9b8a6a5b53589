import { getWeekday } from './dates';
import {
  findFixedDinner,
  listActiveDinners,
  listQuickDinners,
} from './dinnerLookup';
import { createDaysSinceLookup } from './freshness';
import { getDinner, getNight, type Night } from './nights';
import { rankDinners } from './ranking';
import type { Household, LocalDate, Meal } from './types';

export interface Tonight {
  night: Night;
  /** In the order that "Another idea" offers them. Empty once the night is logged. */
  candidates: Meal[];
  /** True on a busy night when no active dinner is quick. */
  hasNoQuickDinners: boolean;
}

/** A caller that needs only the first candidate passes `rankTopDinner` as `rank`. */
export function getTonight(
  household: Household,
  date: LocalDate,
  rank = rankDinners,
): Tonight {
  const night = getNight(household, date);
  if (night.state === 'logged') {
    return { night, candidates: [], hasNoQuickDinners: false };
  }

  const activeDinners = listActiveDinners(household.dinners);
  const quickDinners = listQuickDinners(household.dinners);
  const rankedDinners = rank(
    night.isBusy && quickDinners.length > 0 ? quickDinners : activeDinners,
    household.settings.rotationMode,
    createDaysSinceLookup(household.logs, date),
  );

  const fixedDinner = findFixedDinner(household.dinners, getWeekday(date));
  const plannedDinner = getDinner(night.meal);
  const suggestions = [
    ...new Set(fixedDinner ? [fixedDinner, ...rankedDinners] : rankedDinners),
  ]
    .filter(dinner => dinner !== plannedDinner)
    .map((dinner): Meal => ({ kind: 'dinner', dinner }));

  return {
    night,
    candidates:
      night.state === 'planned' ? [night.meal, ...suggestions] : suggestions,
    hasNoQuickDinners:
      night.isBusy && activeDinners.length > 0 && quickDinners.length === 0,
  };
}
