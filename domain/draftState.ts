import { DAYS_PER_WEEK, getDayNumber } from './dates';
import { listActiveDinners } from './dinnerLookup';
import { NEVER, indexLatestLogDays } from './freshness';
import { getDinner, listPendingPlans, type Night } from './nights';
import { rankTopDinner } from './ranking';
import type { Dinner, Household, LocalDate, RotationMode } from './types';

/** The working state of one draft. `pickDinner` updates it in place. */
export interface DraftState {
  mode: RotationMode;
  /** The active dinners that have no fixed weekday, in name order. */
  pool: readonly Dinner[];
  cycleServed: Set<string>;
  /** By dinner id: the nights among the seven that hold it. */
  useCounts: Map<string, number>;
  /** By dinner id: the day numbers of its latest log and of its pending plans. */
  servingDays: Map<string | null, number[]>;
}

function addServingDay(
  state: DraftState,
  dinnerId: string | null,
  dayNumber: number,
): void {
  state.servingDays.set(
    dinnerId,
    (state.servingDays.get(dinnerId) ?? []).concat(dayNumber),
  );
}

export function getUseCount(state: DraftState, dinner: Dinner): number {
  return state.useCounts.get(dinner.id) ?? 0;
}

export function createDraftState(
  household: Household,
  week: readonly Night[],
): DraftState {
  const state: DraftState = {
    mode: household.settings.rotationMode,
    pool: listActiveDinners(household.dinners).filter(
      dinner => dinner.fixedWeekday === null,
    ),
    cycleServed: new Set(household.cycleServed),
    useCounts: new Map(),
    servingDays: new Map(),
  };
  indexLatestLogDays(household.logs).forEach((dayNumber, dinnerId) =>
    addServingDay(state, dinnerId, dayNumber),
  );
  for (const plan of listPendingPlans(household.plans)) {
    addServingDay(state, plan.dinnerId, getDayNumber(plan.date));
  }
  for (const dinner of week.flatMap(night => getDinner(night.meal) ?? [])) {
    state.useCounts.set(dinner.id, getUseCount(state, dinner) + 1);
  }
  return state;
}

function getGapDays(
  state: DraftState,
  dinner: Dinner,
  dayNumber: number,
): number {
  return (state.servingDays.get(dinner.id) ?? []).reduce(
    (gapDays, servingDay) =>
      Math.min(gapDays, Math.abs(dayNumber - servingDay)),
    NEVER,
  );
}

export function listDinnersForNight(
  state: DraftState,
  night: Night,
): readonly Dinner[] {
  return night.isBusy
    ? state.pool.filter(dinner => dinner.effort === 'quick')
    : state.pool;
}

/** Narrows `dinners` to those that match, unless none does. */
export function applyPreference(
  dinners: readonly Dinner[],
  isPreferred: (dinner: Dinner) => boolean,
): readonly Dinner[] {
  const preferredDinners = dinners.filter(isPreferred);
  return preferredDinners.length > 0 ? preferredDinners : dinners;
}

/** Picks one of `candidates` for `date` and records it. Undefined when there are none. */
export function pickDinner(
  state: DraftState,
  candidates: readonly Dinner[],
  date: LocalDate,
): Dinner | undefined {
  if (candidates.length === 0) {
    return undefined;
  }
  const dayNumber = getDayNumber(date);
  const getGap = (dinner: Dinner) => getGapDays(state, dinner, dayNumber);

  let dinners = applyPreference(candidates, dinner => getGap(dinner) > 1);
  const useCounts = dinners.map(dinner => getUseCount(state, dinner));
  const lowestUseCount = useCounts.reduce((lowest, count) =>
    count < lowest ? count : lowest,
  );
  dinners = dinners.filter(
    (_dinner, index) => useCounts[index] === lowestUseCount,
  );

  if (state.mode === 'favourites') {
    dinners = applyPreference(
      dinners,
      dinner => getGap(dinner) >= DAYS_PER_WEEK,
    );
  } else {
    if (dinners.every(dinner => state.cycleServed.has(dinner.id))) {
      state.cycleServed.clear();
    }
    dinners = dinners.filter(dinner => !state.cycleServed.has(dinner.id));
  }

  const [pick] = rankTopDinner(dinners, state.mode, getGap);
  if (pick) {
    state.useCounts.set(pick.id, getUseCount(state, pick) + 1);
    addServingDay(state, pick.id, dayNumber);
    if (state.mode === 'equal') {
      state.cycleServed.add(pick.id);
    }
  }
  return pick;
}
