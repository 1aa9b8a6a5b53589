import type { HouseholdChange } from './change';
import { findPlan, getMealFields, getNight, isSameMeal } from './nights';
import type {
  Household,
  LocalDate,
  Meal,
  PlanEntry,
  WriteContext,
} from './types';

/** Reuses the id of the date's existing plan, so that saving replaces it. */
export function createPlan(
  household: Household,
  date: LocalDate,
  meal: Meal,
  source: PlanEntry['source'],
  context: WriteContext,
): PlanEntry {
  return {
    id: findPlan(household, date)?.id ?? context.createId(),
    date,
    ...getMealFields(meal),
    status: 'planned',
    source,
  };
}

/** Returns null when the night is logged or already has `meal` planned. */
export function buildPlanChange(
  household: Household,
  date: LocalDate,
  meal: Meal,
  context: WriteContext,
): HouseholdChange | null {
  const night = getNight(household, date);
  const isAlreadyPlanned =
    night.state === 'planned' && isSameMeal(night.plan, getMealFields(meal));
  if (night.state === 'logged' || isAlreadyPlanned) {
    return null;
  }
  return {
    plans: { save: [createPlan(household, date, meal, 'manual', context)] },
  };
}

/** The dinner stays in `cycleServed`, so the next draft offers another. */
export function buildPlanDeletion(
  household: Household,
  date: LocalDate,
): HouseholdChange | null {
  const night = getNight(household, date);
  return night.state === 'planned'
    ? { plans: { deleteIds: [night.plan.id] } }
    : null;
}
