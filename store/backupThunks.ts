import { writeHousehold } from '../database/writeHousehold';
import {
  getBackupFileName,
  serializeBackup,
  type Backup,
} from '../domain/backup/backupFile';
import {
  parseBackup,
  validateBackupSize,
  type BackupResult,
} from '../domain/backup/parseBackup';
import { DEFAULT_PREFERENCES, EMPTY_HOUSEHOLD } from '../domain/household';
import type { Household } from '../domain/types';
import {
  STORAGE_ERROR_DETAIL,
  commitChange,
  getWriteInputs,
  showError,
} from './commitChange';
import { householdReplaced } from './householdReducer';
import { refreshToday } from './lifecycleThunks';
import { syncReminder } from './reminderThunks';
import type { AppThunk } from './rootReducer';
import {
  dataTaskChanged,
  reminderBlockedChanged,
  type DataTask,
} from './statusSlice';
import { toastShown } from './toastSlice';

/** Long enough for the progress indicator to be drawn before synchronous work starts. */
const PROGRESS_PAINT_DELAY_MS = 32;

const TASK_ERRORS: Record<DataTask, [message: string, detail: string]> = {
  export: [
    'Couldn’t export the backup',
    'Check that your phone has free space, then try again.',
  ],
  read: [
    'Couldn’t open that file',
    'If it is in a cloud drive, download it first, then try again.',
  ],
  restore: ['Couldn’t restore the backup', STORAGE_ERROR_DETAIL],
  erase: ['Couldn’t erase your data', STORAGE_ERROR_DETAIL],
};

/** Runs one data task at a time. Resolves to null when `task` is not run or fails. */
function runDataTask<Result>(
  dataTask: DataTask,
  task: AppThunk<Result | Promise<Result>>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState) => {
    if (getState().status.runningDataTask) {
      return null;
    }
    dispatch(dataTaskChanged(dataTask));
    try {
      await new Promise<void>(resolve =>
        setTimeout(resolve, PROGRESS_PAINT_DELAY_MS),
      );
      return await dispatch(task);
    } catch {
      dispatch(showError(...TASK_ERRORS[dataTask]));
      return null;
    } finally {
      dispatch(dataTaskChanged(null));
    }
  };
}

/** Throws, changing nothing, when the write fails. */
function replaceHousehold(household: Household): AppThunk {
  return (dispatch, _getState, { database }) => {
    writeHousehold(database, household);
    dispatch(householdReplaced(household));
    dispatch(reminderBlockedChanged(false));
    dispatch(refreshToday());
    dispatch(syncReminder());
  };
}

export function exportBackup(): AppThunk<Promise<unknown>> {
  return runDataTask('export', async (dispatch, _getState, { backupFiles }) => {
    const { household, context } = dispatch(getWriteInputs());
    const outcome = await backupFiles.share(
      getBackupFileName(context.today),
      serializeBackup(household, context.timestamp),
    );
    if (outcome === 'shared') {
      dispatch(commitChange({ settings: { lastExportDate: context.today } }));
    }
  });
}

/** Lets the user pick a file and validates it. Resolves to null when there is no file to show. */
export function readBackupFile(): AppThunk<Promise<BackupResult | null>> {
  return runDataTask('read', async (_dispatch, _getState, { backupFiles }) => {
    const file = await backupFiles.pick();
    return (
      file &&
      (validateBackupSize(file.byteCount) ?? parseBackup(await file.readText()))
    );
  });
}

export function restoreBackup(backup: Backup): AppThunk<Promise<unknown>> {
  return runDataTask('restore', (dispatch, getState) => {
    const { dinners, logs, plans, settings } = backup;
    dispatch(
      replaceHousehold({
        dinners,
        logs,
        plans,
        cycleServed: [],
        settings: { ...getState().household.settings, ...settings },
      }),
    );
    dispatch(toastShown({ message: 'Backup restored' }));
  });
}

/** Keeps the entitlement. Resolves to true when the data was erased. */
export function eraseAllData(): AppThunk<Promise<boolean | null>> {
  return runDataTask('erase', async (dispatch, getState, { backupFiles }) => {
    await backupFiles.deleteCachedFiles();
    const settings = {
      ...getState().household.settings,
      ...DEFAULT_PREFERENCES,
      lastExportDate: null,
    };
    dispatch(replaceHousehold({ ...EMPTY_HOUSEHOLD, settings }));
    dispatch(toastShown({ message: 'All data erased' }));
    return true;
  });
}
