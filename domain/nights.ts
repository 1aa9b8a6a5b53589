import { weakMapMemoize } from 'reselect';
import { DAYS_PER_WEEK, getWeekday, listDates } from './dates';
import { findDinnerById } from './dinnerLookup';
import { listRowsOnDate } from './sortedRows';
import type {
  Dinner,
  Household,
  LocalDate,
  Meal,
  MealLog,
  PlanEntry,
  RecordedMeal,
} from './types';

/** The number of nights, from today, that Week can show. */
export const PLANNING_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** One date with its log or, failing that, its plan. */
export type Night = { date: LocalDate; isBusy: boolean } & (
  | { state: 'open'; meal: null }
  | { state: 'planned'; meal: Meal; plan: PlanEntry }
  | { state: 'logged'; meal: RecordedMeal; log: MealLog }
);

export type PlannedNight = Extract<Night, { state: 'planned' }>;
export type LoggedNight = Extract<Night, { state: 'logged' }>;

export function findExactLog(
  household: Household,
  date: LocalDate,
): MealLog | undefined {
  return listRowsOnDate(household.logs, date).find(log => !log.approximate);
}

/** Returns the plan for `date`, whatever its status. */
export function findPlan(
  household: Household,
  date: LocalDate,
): PlanEntry | undefined {
  return listRowsOnDate(household.plans, date)[0];
}

/** Returns the plans with status `planned`, past or future, in date order. */
export const listPendingPlans = weakMapMemoize(
  (plans: readonly PlanEntry[]): readonly PlanEntry[] =>
    plans.filter(plan => plan.status === 'planned'),
);

export function getDinner(meal: RecordedMeal | null): Dinner | undefined {
  return meal?.kind === 'dinner' ? meal.dinner : undefined;
}

type MealFields = Pick<MealLog | PlanEntry, 'kind' | 'dinnerId'>;

export function getMealFields(meal: Meal): MealFields {
  return { kind: meal.kind, dinnerId: getDinner(meal)?.id ?? null };
}

export function isSameMeal(first: MealFields, second: MealFields): boolean {
  return first.kind === second.kind && first.dinnerId === second.dinnerId;
}

/** Returns undefined when the row's dinner has been deleted. */
function resolveMeal(household: Household, row: MealFields): Meal | undefined {
  if (row.kind !== 'dinner') {
    return { kind: row.kind };
  }
  const dinner = findDinnerById(household.dinners, row.dinnerId);
  return dinner && { kind: 'dinner', dinner };
}

export function getNight(household: Household, date: LocalDate): Night {
  const isBusy = household.settings.busyWeekdays.includes(getWeekday(date));
  const log = findExactLog(household, date);
  if (log) {
    const meal = resolveMeal(household, log) ?? { kind: 'deleted' };
    return { date, isBusy, state: 'logged', meal, log };
  }
  const plan = findPlan(household, date);
  const meal = plan && resolveMeal(household, plan);
  return plan?.status === 'planned' && meal
    ? { date, isBusy, state: 'planned', meal, plan }
    : { date, isBusy, state: 'open', meal: null };
}

function getSourceRow(night: Night): MealLog | PlanEntry | null {
  if (night.state === 'open') {
    return null;
  }
  return night.state === 'logged' ? night.log : night.plan;
}

/** True when both nights were derived from the same rows, so that a view of one is still current. */
export function isSameNight(first: Night, second: Night): boolean {
  return (
    first.date === second.date &&
    first.isBusy === second.isBusy &&
    getSourceRow(first) === getSourceRow(second) &&
    getDinner(first.meal) === getDinner(second.meal)
  );
}

export function listNights(
  household: Household,
  start: LocalDate,
  dayCount = DAYS_PER_WEEK,
): Night[] {
  return listDates(start, dayCount).map(date => getNight(household, date));
}

/** True when the night holds the dinner that is fixed to its weekday. */
export function isFixedNight(night: Night): boolean {
  return getDinner(night.meal)?.fixedWeekday === getWeekday(night.date);
}

/** True when a slower dinner is planned for a busy night that is not its fixed night. */
export function hasEffortConflict(night: Night): boolean {
  const dinner = getDinner(night.meal);
  return (
    night.state === 'planned' &&
    night.isBusy &&
    dinner !== undefined &&
    dinner.effort !== 'quick' &&
    !isFixedNight(night)
  );
}

export function findNextPlannedDate(
  household: Household,
  dinner: Dinner,
  afterDate: LocalDate,
): LocalDate | undefined {
  return listPendingPlans(household.plans).find(
    plan => plan.dinnerId === dinner.id && plan.date > afterDate,
  )?.date;
}
