import { listIds, type HouseholdChange } from './change';
import { removeFromCycle } from './cycle';
import { addDays } from './dates';
import type { DinnerForm } from './dinnerForm';
import { normalizeName, normalizeNotes } from './names';
import { listPendingPlans } from './nights';
import type {
  Dinner,
  Household,
  LocalDate,
  MealLog,
  PlanEntry,
  WriteContext,
} from './types';

function readForm(
  form: DinnerForm,
  context: WriteContext,
): Omit<Dinner, 'id' | 'createdAt'> {
  return {
    name: normalizeName(form.name),
    effort: form.effort,
    frequencyDays: form.frequencyDays,
    notes: normalizeNotes(form.notes),
    archived: form.archived,
    fixedWeekday: form.fixedWeekday,
    updatedAt: context.timestamp,
  };
}

export function createDinner(form: DinnerForm, context: WriteContext): Dinner {
  return {
    id: context.createId(),
    ...readForm(form, context),
    createdAt: context.timestamp,
  };
}

/** A weekday has one fixed dinner, so its previous holder gives it up to `dinner`. */
function releaseFixedWeekday(household: Household, dinner: Dinner): Dinner[] {
  if (dinner.fixedWeekday === null) {
    return [];
  }
  return household.dinners
    .filter(
      other =>
        other.id !== dinner.id && other.fixedWeekday === dinner.fixedWeekday,
    )
    .map(other => ({
      ...other,
      fixedWeekday: null,
      updatedAt: dinner.updatedAt,
    }));
}

/** Every form must be valid, and their names must differ from each other. */
export function buildDinnerCreation(
  household: Household,
  forms: readonly DinnerForm[],
  context: WriteContext,
): HouseholdChange {
  const dinners: Dinner[] = [];
  const logs: MealLog[] = [];
  for (const form of forms) {
    const dinner = createDinner(form, context);
    dinners.push(dinner, ...releaseFixedWeekday(household, dinner));
    if (form.lastHadDays !== null) {
      logs.push({
        id: context.createId(),
        date: addDays(context.today, -form.lastHadDays),
        kind: 'dinner',
        dinnerId: dinner.id,
        approximate: true,
        createdAt: context.timestamp,
      });
    }
  }
  return { dinners: { save: dinners }, logs: { save: logs } };
}

/** Returns the plans that archiving `dinner` removes. */
export function listUpcomingPlans(
  household: Household,
  dinner: Dinner,
  today: LocalDate,
): PlanEntry[] {
  return listPendingPlans(household.plans).filter(
    plan => plan.dinnerId === dinner.id && plan.date >= today,
  );
}

/** True when saving `form` would change nothing but `updatedAt`. */
export function isDinnerUnchanged(
  dinner: Dinner,
  form: DinnerForm,
  context: WriteContext,
): boolean {
  return Object.entries(readForm(form, context)).every(
    ([key, value]) =>
      key === 'updatedAt' || value === dinner[key as keyof Dinner],
  );
}

/** `form` must be valid. */
export function buildDinnerUpdate(
  household: Household,
  dinner: Dinner,
  form: DinnerForm,
  context: WriteContext,
): HouseholdChange {
  const updatedDinner = { ...dinner, ...readForm(form, context) };
  const removedPlans = form.archived
    ? listUpcomingPlans(household, dinner, context.today)
    : [];
  return {
    dinners: {
      save: [updatedDinner, ...releaseFixedWeekday(household, updatedDinner)],
    },
    plans: { deleteIds: listIds(removedPlans) },
  };
}

/** The dinner's logs stay and resolve to "Deleted dinner". */
export function buildDinnerDeletion(
  household: Household,
  dinner: Dinner,
): HouseholdChange {
  return {
    dinners: { deleteIds: [dinner.id] },
    plans: {
      deleteIds: listIds(
        household.plans.filter(plan => plan.dinnerId === dinner.id),
      ),
    },
    cycleServed: removeFromCycle(household.cycleServed, [
      { dinnerId: dinner.id },
    ]),
  };
}
