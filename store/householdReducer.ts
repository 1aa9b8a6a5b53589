import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyChange, type HouseholdChange } from '../domain/change';
import { EMPTY_HOUSEHOLD } from '../domain/household';
import type { Household } from '../domain/types';

export const changeCommitted = createAction<HouseholdChange>(
  'household/changeCommitted',
);
export const householdReplaced = createAction<Household>('household/replaced');

/** A plain reducer, because Immer would walk every row of a long history on each write. */
export function householdReducer(
  state = EMPTY_HOUSEHOLD,
  action: UnknownAction,
): Household {
  if (changeCommitted.match(action)) {
    return applyChange(state, action.payload);
  }
  return householdReplaced.match(action) ? action.payload : state;
}
