import { applyChange, type HouseholdChange } from './change';
import { getWeekday } from './dates';
import { findFixedDinner } from './dinnerLookup';
import {
  createDraftState,
  getUseCount,
  listDinnersForNight,
  pickDinner,
} from './draftState';
import { getDinner, getNight, listNights } from './nights';
import { buildPlanDeletion, createPlan } from './planning';
import type { Dinner, Household, LocalDate, WriteContext } from './types';

export interface NewIdeaRequest {
  date: LocalDate;
  weekStart: LocalDate;
  /** The `seenDinnerIds` of the previous idea for this night, or none. */
  seenDinnerIds: readonly string[];
}

export interface NewIdea {
  change: HouseholdChange;
  dinner: Dinner;
  seenDinnerIds: string[];
}

/**
 * Returns the draft's next choice for one night. Successive requests go through
 * every candidate and then start again. Null when there is no other candidate.
 */
export function buildNewIdea(
  household: Household,
  request: NewIdeaRequest,
  context: WriteContext,
): NewIdea | null {
  const night = getNight(household, request.date);
  if (night.state === 'logged') {
    return null;
  }
  const cleared = applyChange(
    household,
    buildPlanDeletion(household, night.date) ?? {},
  );
  const state = createDraftState(
    cleared,
    listNights(cleared, request.weekStart),
  );

  // Dinners on the week's other nights are offered only when there is no other choice.
  const suitableDinners = listDinnersForNight(state, night);
  const unusedDinners = suitableDinners.filter(
    dinner => getUseCount(state, dinner) === 0,
  );
  const fixedDinner = findFixedDinner(
    household.dinners,
    getWeekday(night.date),
  );
  const currentDinner = getDinner(night.meal);
  const candidates = [
    ...(fixedDinner ? [fixedDinner] : []),
    ...(unusedDinners.length > 1 ? unusedDinners : suitableDinners),
  ].filter(dinner => dinner !== currentDinner);

  const hasSeenAll = candidates.every(dinner =>
    request.seenDinnerIds.includes(dinner.id),
  );
  const seenDinnerIds = hasSeenAll ? [] : request.seenDinnerIds;
  const unseenDinners = candidates.filter(
    dinner => !seenDinnerIds.includes(dinner.id),
  );
  const dinner =
    unseenDinners.find(candidate => candidate === fixedDinner) ??
    pickDinner(state, unseenDinners, night.date);
  if (!dinner) {
    return null;
  }

  const plan = createPlan(
    household,
    night.date,
    { kind: 'dinner', dinner },
    'draft',
    context,
  );
  return {
    change: { plans: { save: [plan] }, cycleServed: [...state.cycleServed] },
    dinner,
    // The dinner that a round starts on stays unseen until it is replaced.
    seenDinnerIds:
      currentDinner && !hasSeenAll ? [...seenDinnerIds, currentDinner.id] : [],
  };
}
