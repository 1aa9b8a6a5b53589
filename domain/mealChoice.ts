import type { HouseholdChange } from './change';
import { createDinner } from './dinnerChanges';
import { BLANK_DINNER_FORM } from './dinnerForm';
import { findDinnerByName } from './dinnerLookup';
import type { Household, Meal, WriteContext } from './types';

/** What a picker returns: a meal, or a valid name typed into its search field. */
export type MealChoice = Meal | { kind: 'typedName'; name: string };

export interface ResolvedChoice {
  meal: Meal;
  /** Adds or unarchives the dinner that a typed name refers to. */
  menuChange: Pick<HouseholdChange, 'dinners'>;
}

export function resolveMealChoice(
  household: Household,
  choice: MealChoice,
  context: WriteContext,
): ResolvedChoice {
  if (choice.kind !== 'typedName') {
    return { meal: choice, menuChange: {} };
  }
  const existingDinner = findDinnerByName(household.dinners, choice.name);
  if (existingDinner && !existingDinner.archived) {
    return { meal: { kind: 'dinner', dinner: existingDinner }, menuChange: {} };
  }
  const dinner = existingDinner
    ? { ...existingDinner, archived: false, updatedAt: context.timestamp }
    : createDinner({ ...BLANK_DINNER_FORM, name: choice.name }, context);
  return {
    meal: { kind: 'dinner', dinner },
    menuChange: { dinners: { save: [dinner] } },
  };
}
