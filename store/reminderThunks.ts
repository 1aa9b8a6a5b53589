import type { Preferences } from '../domain/types';
import { commitChange, showError } from './commitChange';
import type { AppThunk } from './rootReducer';
import { reminderBlockedChanged } from './statusSlice';

type ReminderSettings = Pick<
  Preferences,
  'reminderOn' | 'reminderWeekday' | 'reminderTime'
>;

/** Returns false, keeping `notificationId` for the next attempt, when `cancel` rejects. */
function cancelNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { reminders }) => {
    const { notificationId } = getState().household.settings;
    if (notificationId === null) {
      return true;
    }
    try {
      await reminders.cancel(notificationId);
    } catch {
      dispatch(
        showError(
          'Couldn’t update the reminder',
          'Dinnerwheel will try again next time you open it.',
        ),
      );
      return false;
    }
    return true;
  };
}

/** Writes only a changed id, so that rescheduling still works on a full disk. */
function saveNotificationId(notificationId: string | null): AppThunk<boolean> {
  return (dispatch, getState) =>
    notificationId === getState().household.settings.notificationId ||
    dispatch(commitChange({ settings: { notificationId } }));
}

/** Resolves to null when permission is denied or scheduling fails. */
function requestNotification(): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { reminders }) => {
    try {
      if ((await reminders.permission()) === 'denied') {
        return null;
      }
      const { reminderWeekday, reminderTime } = getState().household.settings;
      return await reminders.schedule(reminderWeekday, reminderTime);
    } catch {
      return null;
    }
  };
}

/**
 * Makes the scheduled notification match the settings. Calls run one at a time,
 * so that rapid changes leave exactly one notification.
 */
export function syncReminder(): AppThunk<Promise<void>> {
  return (dispatch, getState, { reminders, reminderQueue }) =>
    reminderQueue.enqueue(async () => {
      if (!(await dispatch(cancelNotification()))) {
        return;
      }
      if (!getState().household.settings.reminderOn) {
        dispatch(saveNotificationId(null));
        return;
      }
      const notificationId = await dispatch(requestNotification());
      dispatch(reminderBlockedChanged(notificationId === null));
      if (notificationId === null) {
        dispatch(
          commitChange({ settings: { reminderOn: false, notificationId } }),
        );
      } else if (!dispatch(saveNotificationId(notificationId))) {
        // A notification whose id is not stored could never be cancelled.
        await Promise.allSettled([reminders.cancel(notificationId)]);
      }
    });
}

export function updateReminder(
  settings: Partial<ReminderSettings>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (dispatch(commitChange({ settings }))) {
      await dispatch(syncReminder());
    }
  };
}
