import type { HouseholdChange } from './change';
import { getWeekday } from './dates';
import { findFixedDinner } from './dinnerLookup';
import {
  PLANNING_DAY_COUNT,
  getNight,
  isFixedNight,
  listNights,
  type Night,
  type PlannedNight,
} from './nights';
import { createPlan } from './planning';
import type { Household, LocalDate, WriteContext } from './types';

export function isPlannedDinner(night: Night): night is PlannedNight {
  return night.state === 'planned' && night.meal.kind === 'dinner';
}

/** Logged, out, leftovers and fixed nights are never displaced by a move. */
function canReceiveDinner(night: Night): boolean {
  return (
    night.state === 'open' || (isPlannedDinner(night) && !isFixedNight(night))
  );
}

export function listMoveTargets(
  household: Household,
  sourceDate: LocalDate,
  today: LocalDate,
): Night[] {
  return listNights(household, today, PLANNING_DAY_COUNT).filter(
    night => night.date !== sourceDate && canReceiveDinner(night),
  );
}

/** Moves the dinner to an open night, or swaps it with the dinner planned there. */
export function buildMoveChange(
  household: Household,
  sourceDate: LocalDate,
  targetDate: LocalDate,
  context: WriteContext,
): HouseholdChange | null {
  const source = getNight(household, sourceDate);
  const target = getNight(household, targetDate);
  if (
    sourceDate === targetDate ||
    !isPlannedDinner(source) ||
    !canReceiveDinner(target)
  ) {
    return null;
  }
  const movedPlan = createPlan(
    household,
    targetDate,
    source.meal,
    'manual',
    context,
  );
  if (target.state !== 'planned') {
    return { plans: { save: [movedPlan], deleteIds: [source.plan.id] } };
  }
  const swappedPlan = createPlan(
    household,
    sourceDate,
    target.meal,
    'manual',
    context,
  );
  return { plans: { save: [movedPlan, swappedPlan] } };
}

/**
 * Returns the nights that a push from `sourceDate` overwrites, ending with the
 * first open one. An open night that belongs to a fixed dinner is passed over.
 * Empty when no later night is open.
 */
export function listPushBackTargets(
  household: Household,
  sourceDate: LocalDate,
  today: LocalDate,
): Night[] {
  const isReserved = (night: Night) =>
    night.state === 'open' &&
    findFixedDinner(household.dinners, getWeekday(night.date));
  const laterNights = listMoveTargets(household, sourceDate, today).filter(
    night => night.date > sourceDate && !isReserved(night),
  );
  return laterNights.slice(
    0,
    laterNights.findIndex(night => night.state === 'open') + 1,
  );
}

export function buildPushBackChange(
  household: Household,
  sourceDate: LocalDate,
  context: WriteContext,
): HouseholdChange | null {
  const source = getNight(household, sourceDate);
  const targets = listPushBackTargets(household, sourceDate, context.today);
  if (!isPlannedDinner(source) || targets.length === 0) {
    return null;
  }
  let displacedMeal = source.meal;
  const shiftedPlans = targets.map(target => {
    const plan = createPlan(
      household,
      target.date,
      displacedMeal,
      'manual',
      context,
    );
    if (target.state === 'planned') {
      displacedMeal = target.meal;
    }
    return plan;
  });
  return { plans: { save: shiftedPlans, deleteIds: [source.plan.id] } };
}
