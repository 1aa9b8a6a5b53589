import { applyChange } from '../domain/change';
import { addDays } from '../domain/dates';
import { EMPTY_HOUSEHOLD } from '../domain/household';
import type {
  Dinner,
  Household,
  LocalDate,
  Meal,
  MealLog,
  PlanEntry,
  Settings,
  WriteContext,
} from '../domain/types';

/** A Tuesday. */
export const TODAY = '2027-01-12';
export const TIMESTAMP = '2027-01-12T18:05:00.000Z';

/** A dinner's id, or a kind of meal that has no dinner. */
type MealId = string | 'out' | 'leftovers';

function getMealFields(mealId: MealId): Pick<MealLog, 'kind' | 'dinnerId'> {
  return mealId === 'out' || mealId === 'leftovers'
    ? { kind: mealId, dinnerId: null }
    : { kind: 'dinner', dinnerId: mealId };
}

/** Returns the date that is `dayOffset` days from `TODAY`. */
export function getDate(dayOffset: number): LocalDate {
  return addDays(TODAY, dayOffset);
}

/** The dinner's id is its `name`. */
export function buildDinner(
  name: string,
  fields: Partial<Dinner> = {},
): Dinner {
  return {
    id: name,
    name,
    effort: 'medium',
    frequencyDays: 14,
    notes: null,
    archived: false,
    fixedWeekday: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildMeal(name: string, fields: Partial<Dinner> = {}): Meal {
  return { kind: 'dinner', dinner: buildDinner(name, fields) };
}

export function buildLog(
  mealId: MealId,
  date: LocalDate,
  fields: Partial<MealLog> = {},
): MealLog {
  return {
    id: `log-${date}-${mealId}`,
    date,
    ...getMealFields(mealId),
    approximate: false,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildPlan(
  mealId: MealId,
  date: LocalDate,
  fields: Partial<PlanEntry> = {},
): PlanEntry {
  return {
    id: `plan-${date}`,
    date,
    ...getMealFields(mealId),
    status: 'planned',
    source: 'manual',
    ...fields,
  };
}

export type HouseholdFields = Partial<Omit<Household, 'settings'>> & {
  settings?: Partial<Settings>;
};

/** Accepts rows in any order. */
export function buildHousehold(fields: HouseholdFields = {}): Household {
  return applyChange(EMPTY_HOUSEHOLD, {
    ...fields,
    dinners: { save: fields.dinners },
    logs: { save: fields.logs },
    plans: { save: fields.plans },
  });
}

let createdIdCount = 0;

export function buildWriteContext(today: LocalDate = TODAY): WriteContext {
  return {
    today,
    timestamp: TIMESTAMP,
    createId: () => `id-${++createdIdCount}`,
  };
}
