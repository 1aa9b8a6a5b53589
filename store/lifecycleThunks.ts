import { buildExpiryChange } from '../domain/catchUp';
import { getLocalDate } from '../domain/localTime';
import { refreshEntitlement } from './billingThunks';
import { commitChange } from './commitChange';
import { syncReminder } from './reminderThunks';
import type { AppThunk } from './rootReducer';
import { toastDismissed } from './toastSlice';
import { todayRefreshed } from './todaySlice';

/** Recomputes today and skips the plans that have become too old for catch-up. */
export function refreshToday(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const today = getLocalDate(clock.getNow(), clock);
    if (today !== getState().today) {
      // Its message says "tonight" of what is now yesterday.
      dispatch(toastDismissed());
    }
    dispatch(todayRefreshed(today));
    dispatch(commitChange(buildExpiryChange(getState().household, today)));
  };
}

/** Runs on launch and foreground: the date, zone, permission or subscription may have changed. */
export function refreshDeviceState(): AppThunk {
  return dispatch => {
    dispatch(refreshToday());
    dispatch(syncReminder());
    dispatch(refreshEntitlement());
  };
}
