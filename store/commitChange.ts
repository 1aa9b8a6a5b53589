import { v4 as createUuid } from 'uuid';
import { writeChange } from '../database/writeHousehold';
import { invertChange, type HouseholdChange } from '../domain/change';
import type { Household, WriteContext } from '../domain/types';
import { changeCommitted } from './householdReducer';
import type { AppThunk } from './rootReducer';
import { toastShown } from './toastSlice';

interface WriteInputs {
  household: Household;
  context: WriteContext;
}

/** Returns the arguments that the domain's change builders take. */
export function getWriteInputs(): AppThunk<WriteInputs> {
  return (_dispatch, getState, { clock }) => ({
    household: getState().household,
    context: {
      today: getState().today,
      timestamp: new Date(clock.getNow()).toISOString(),
      createId: () => createUuid(),
    },
  });
}

export function showError(message: string, detail: string) {
  return toastShown({ message, detail, isError: true });
}

export const STORAGE_ERROR_DETAIL =
  'Nothing was changed. Check that your phone has free space, then try again.';

/**
 * The single write path: SQLite first, in one transaction, and then the store.
 * With `undoToast` the change can be undone. A null `change` has nothing to write.
 * Returns false when the write failed.
 */
export function commitChange(
  change: HouseholdChange | null,
  undoToast?: { message: string; detail?: string },
): AppThunk<boolean> {
  return (dispatch, getState, { database }) => {
    if (!change) {
      return true;
    }
    try {
      writeChange(database, change);
    } catch {
      dispatch(showError('Couldn’t save that', STORAGE_ERROR_DETAIL));
      return false;
    }
    const previousHousehold = getState().household;
    dispatch(changeCommitted(change));
    if (undoToast) {
      dispatch(
        toastShown({
          ...undoToast,
          undoChange: invertChange(previousHousehold, change),
        }),
      );
    }
    return true;
  };
}

export function undoLastChange(): AppThunk {
  return (dispatch, getState) => {
    const undoChange = getState().toast.content?.undoChange;
    if (undoChange && dispatch(commitChange(undoChange))) {
      dispatch(toastShown({ message: 'Undone' }));
    }
  };
}
