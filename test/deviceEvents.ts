import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { advanceTime } from './renderApp';
import type { TestServices } from './testServices';

/** Returns the listeners that the preset's `AppState` mock has not had removed. */
function listAppStateListeners() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  return calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' &&
        results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
}

/** Returns to the app at the ISO instant `now`. No timer runs in the background. */
export async function foregroundApp(now?: string) {
  jest.setSystemTime(now ? new Date(now) : Date.now());
  act(() => listAppStateListeners().forEach(listener => listener('active')));
  await advanceTime();
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export async function openDeepLink(services: TestServices, url: string) {
  act(() => services.deepLinks.emitUrl(url));
  await advanceTime();
}
