import type { HouseholdChange } from './change';
import { DAYS_PER_WEEK, countDaysBetween, getWeekday } from './dates';
import { findFixedDinner } from './dinnerLookup';
import {
  applyPreference,
  createDraftState,
  getUseCount,
  listDinnersForNight,
  pickDinner,
} from './draftState';
import { getDinner, listNights, type Night } from './nights';
import { createPlan } from './planning';
import type { Dinner, Household, LocalDate, WriteContext } from './types';

export interface DraftResult {
  /** Null when no night could be filled. */
  change: HouseholdChange | null;
  plannedCount: number;
  unfilledNights: Night[];
}

/** Splits `nights` into groups of `groupSize` and puts each group's busy nights first. */
function orderForFilling(nights: readonly Night[], groupSize: number): Night[] {
  const orderedNights: Night[] = [];
  for (let start = 0; start < nights.length; start += groupSize) {
    const group = nights.slice(start, start + groupSize);
    orderedNights.push(
      ...group.filter(night => night.isBusy),
      ...group.filter(night => !night.isBusy),
    );
  }
  return orderedNights;
}

/** Keeps the quick dinners out of `candidates` when `laterNights` need all of them. */
function reserveQuickDinners(
  candidates: readonly Dinner[],
  laterNights: readonly Night[],
): readonly Dinner[] {
  const busyCount = laterNights.filter(night => night.isBusy).length;
  return busyCount === 0 ||
    candidates.filter(dinner => dinner.effort === 'quick').length > busyCount
    ? candidates
    : applyPreference(candidates, dinner => dinner.effort !== 'quick');
}

/** True when `dinner` is planned closer to `date` than to the same weekday of another week. */
function isPlannedNearby(
  week: readonly Night[],
  dinner: Dinner,
  date: LocalDate,
): boolean {
  return week.some(
    night =>
      night.state === 'planned' &&
      getDinner(night.meal) === dinner &&
      Math.abs(countDaysBetween(night.date, date)) < DAYS_PER_WEEK / 2,
  );
}

/** Fills the open nights among the seven from `weekStart`. See docs/rotation-rules.md. */
export function buildDraft(
  household: Household,
  weekStart: LocalDate,
  context: WriteContext,
): DraftResult {
  const week = listNights(household, weekStart);
  const openNights = week.filter(night => night.state === 'open');
  const picks = new Map<LocalDate, Dinner>();

  for (const { date } of openNights) {
    const fixedDinner = findFixedDinner(household.dinners, getWeekday(date));
    if (fixedDinner && !isPlannedNearby(week, fixedDinner, date)) {
      picks.set(date, fixedDinner);
    }
  }

  const state = createDraftState(household, week);
  const remainingNights = openNights.filter(night => !picks.has(night.date));
  const isUnused = (dinner: Dinner) => getUseCount(state, dinner) === 0;
  const canRepeatInDraft = state.pool.length < remainingNights.length;
  const canRepeatInWeek =
    state.pool.filter(isUnused).length < remainingNights.length;
  const draftedDinners = new Set<Dinner>();

  // Filling a late busy night first would postpone a favourite that is due earlier.
  const orderedNights =
    state.mode === 'favourites'
      ? remainingNights
      : orderForFilling(remainingNights, Math.max(1, state.pool.length));

  for (const [index, night] of orderedNights.entries()) {
    const candidates = listDinnersForNight(state, night).filter(
      dinner =>
        (canRepeatInDraft || !draftedDinners.has(dinner)) &&
        (canRepeatInWeek || isUnused(dinner)),
    );
    const dinner = pickDinner(
      state,
      canRepeatInDraft
        ? candidates
        : reserveQuickDinners(candidates, orderedNights.slice(index + 1)),
      night.date,
    );
    if (dinner) {
      picks.set(night.date, dinner);
      draftedDinners.add(dinner);
    }
  }

  const plans = [...picks].map(([date, dinner]) =>
    createPlan(household, date, { kind: 'dinner', dinner }, 'draft', context),
  );
  return {
    change:
      plans.length > 0
        ? { plans: { save: plans }, cycleServed: [...state.cycleServed] }
        : null,
    plannedCount: plans.length,
    unfilledNights: openNights.filter(night => !picks.has(night.date)),
  };
}
