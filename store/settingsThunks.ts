import { WEEKDAYS, type RotationMode, type Weekday } from '../domain/types';
import { commitChange } from './commitChange';
import type { AppThunk } from './rootReducer';

export function toggleBusyWeekday(weekday: Weekday): AppThunk {
  return (dispatch, getState) => {
    const previousWeekdays = getState().household.settings.busyWeekdays;
    const busyWeekdays = WEEKDAYS.filter(day =>
      day === weekday
        ? !previousWeekdays.includes(day)
        : previousWeekdays.includes(day),
    );
    dispatch(commitChange({ settings: { busyWeekdays } }));
  };
}

export function setRotationMode(rotationMode: RotationMode): AppThunk {
  return (dispatch, getState) => {
    if (rotationMode !== getState().household.settings.rotationMode) {
      dispatch(
        commitChange(
          { settings: { rotationMode } },
          { message: 'Rotation changed' },
        ),
      );
    }
  };
}
