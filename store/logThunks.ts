import { buildSkipChange, listCatchUpNights } from '../domain/catchUp';
import { formatCount, formatNightName, getMealName } from '../domain/labels';
import { buildLogChange, buildLogDeletion } from '../domain/logging';
import { resolveMealChoice, type MealChoice } from '../domain/mealChoice';
import type { LocalDate, MealLog } from '../domain/types';
import { commitChange, getWriteInputs } from './commitChange';
import type { AppThunk } from './rootReducer';

export function logMeal(date: LocalDate, choice: MealChoice): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const { meal, menuChange } = resolveMealChoice(household, choice, context);
    const change = buildLogChange(household, [{ date, meal }], context);
    dispatch(
      commitChange(change && { ...change, ...menuChange }, {
        message: `${getMealName(meal)} logged for ${formatNightName(date, context.today)}`,
      }),
    );
  };
}

export function deleteLog(log: MealLog): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const change = buildLogDeletion(household, log, context.today);
    dispatch(commitChange(change, { message: 'Removed from your history' }));
  };
}

export function confirmCatchUpNights(): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const nights = listCatchUpNights(household, context.today);
    dispatch(
      commitChange(buildLogChange(household, nights, context), {
        message: `Confirmed ${formatCount(nights.length, 'night')}`,
      }),
    );
  };
}

export function skipCatchUpNights(): AppThunk {
  return (dispatch, getState) => {
    const { household, today } = getState();
    const nightCount = listCatchUpNights(household, today).length;
    const change = buildSkipChange(household, date => date < today);
    dispatch(
      commitChange(change, {
        message: `Skipped ${formatCount(nightCount, 'night')}`,
      }),
    );
  };
}

export function skipPlan(date: LocalDate): AppThunk {
  return dispatch => {
    const { household, context } = dispatch(getWriteInputs());
    const change = buildSkipChange(household, planDate => planDate === date);
    dispatch(
      commitChange(change, {
        message: `Skipped ${formatNightName(date, context.today)}`,
      }),
    );
  };
}
