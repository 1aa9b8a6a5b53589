import { showError } from './commitChange';
import type { AppThunk } from './rootReducer';

export function openSystemSettings(): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, services) =>
    services
      .openSystemSettings()
      .catch(() =>
        dispatch(
          showError(
            'Couldn’t open settings',
            'Find Dinnerwheel in your phone’s Settings app.',
          ),
        ),
      );
}

export function openUrl(url: string): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, services) =>
    services
      .openUrl(url)
      .catch(() =>
        dispatch(showError('Couldn’t open the page', `Visit ${url}`)),
      );
}
