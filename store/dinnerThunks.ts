import {
  buildDinnerCreation,
  buildDinnerDeletion,
  buildDinnerUpdate,
  isDinnerUnchanged,
} from '../domain/dinnerChanges';
import type { DinnerForm } from '../domain/dinnerForm';
import { findDinnerById, findDinnerByName } from '../domain/dinnerLookup';
import { formatCount } from '../domain/labels';
import { resolveMealChoice } from '../domain/mealChoice';
import { normalizeName } from '../domain/names';
import { commitChange, getWriteInputs } from './commitChange';
import type { AppThunk } from './rootReducer';

/** Skips the forms whose name is already on the menu, so that a double tap writes once. */
export function addDinners(forms: readonly DinnerForm[]): AppThunk<boolean> {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const newForms = forms.filter(
      form => !findDinnerByName(household.dinners, form.name),
    );
    const [firstForm] = newForms;
    if (!firstForm) {
      return true;
    }
    const subject =
      newForms.length === 1
        ? normalizeName(firstForm.name)
        : formatCount(newForms.length, 'dinner');
    return dispatch(
      commitChange(buildDinnerCreation(household, newForms, context), {
        message: `${subject} added to your menu`,
      }),
    );
  };
}

/** Adds a dinner with the default fields, or unarchives the one that has `name`. */
export function addDinnerByName(name: string): AppThunk<boolean> {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const { menuChange } = resolveMealChoice(
      household,
      { kind: 'typedName', name },
      context,
    );
    const dinner = menuChange.dinners?.save?.[0];
    return (
      !dinner ||
      dispatch(
        commitChange(menuChange, {
          message: `${dinner.name} added to your menu`,
        }),
      )
    );
  };
}

export function updateDinner(
  dinnerId: string,
  form: DinnerForm,
): AppThunk<boolean> {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const dinner = findDinnerById(household.dinners, dinnerId);
    if (!dinner) {
      return dispatch(addDinners([form]));
    }
    if (isDinnerUnchanged(dinner, form, context)) {
      return true;
    }
    const verb = form.archived && !dinner.archived ? 'archived' : 'saved';
    return dispatch(
      commitChange(buildDinnerUpdate(household, dinner, form, context), {
        message: `${normalizeName(form.name)} ${verb}`,
      }),
    );
  };
}

export function deleteDinner(dinnerId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { household } = getState();
    const dinner = findDinnerById(household.dinners, dinnerId);
    return (
      !dinner ||
      dispatch(
        commitChange(buildDinnerDeletion(household, dinner), {
          message: `${dinner.name} deleted`,
        }),
      )
    );
  };
}
