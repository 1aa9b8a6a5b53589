import type { HouseholdChange } from './change';
import { removeFromCycle } from './cycle';
import { addDays } from './dates';
import { listNights, listPendingPlans, type PlannedNight } from './nights';
import type { Household, LocalDate, PlanEntry } from './types';

const CATCH_UP_DAY_COUNT = 7;

/** Returns the unconfirmed nights of the past week, oldest first. */
export function listCatchUpNights(
  household: Household,
  today: LocalDate,
): PlannedNight[] {
  return listNights(
    household,
    addDays(today, -CATCH_UP_DAY_COUNT),
    CATCH_UP_DAY_COUNT,
  ).filter(night => night.state === 'planned');
}

/** Skips the pending plans whose date matches `isSkipped`. Returns null when there are none. */
export function buildSkipChange(
  household: Household,
  isSkipped: (date: LocalDate) => boolean,
): HouseholdChange | null {
  const skippedPlans = listPendingPlans(household.plans)
    .filter(plan => isSkipped(plan.date))
    .map((plan): PlanEntry => ({ ...plan, status: 'skipped' }));
  if (skippedPlans.length === 0) {
    return null;
  }
  return {
    plans: { save: skippedPlans },
    cycleServed: removeFromCycle(household.cycleServed, skippedPlans),
  };
}

/** Skips the pending plans that are too old for catch-up. */
export function buildExpiryChange(
  household: Household,
  today: LocalDate,
): HouseholdChange | null {
  const oldestCatchUpDate = addDays(today, -CATCH_UP_DAY_COUNT);
  return buildSkipChange(household, date => date < oldestCatchUpDate);
}
