import { listMonthDates } from './dates';
import { getNight, type LoggedNight } from './nights';
import type { Dinner, Household, LocalDate, MealLog } from './types';

export interface MonthHistory {
  /** Newest first. */
  loggedNights: LoggedNight[];
  atHomeCount: number;
  differentDinnerCount: number;
  outOrLeftoversCount: number;
}

export function getMonthHistory(
  household: Household,
  monthStart: LocalDate,
): MonthHistory {
  const loggedNights = listMonthDates(monthStart)
    .map(date => getNight(household, date))
    .filter(night => night.state === 'logged')
    .reverse();
  const dinnerLogs = loggedNights
    .map(night => night.log)
    .filter(log => log.kind === 'dinner');
  return {
    loggedNights,
    atHomeCount: dinnerLogs.length,
    differentDinnerCount: new Set(dinnerLogs.map(log => log.dinnerId)).size,
    outOrLeftoversCount: loggedNights.length - dinnerLogs.length,
  };
}

/** Newest first, approximate logs included. */
export function listDinnerLogs(
  logs: readonly MealLog[],
  dinner: Dinner,
): MealLog[] {
  return logs.filter(log => log.dinnerId === dinner.id).reverse();
}
