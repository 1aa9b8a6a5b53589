import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { prepareLaunch, type LaunchOptions } from './testStore';

/** Covers a sheet's closing animation and the double-tap window. */
const SETTLE_DURATION_MS = 400;

export async function advanceTime(milliseconds = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the one visible control that has this accessible `name`. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Renders the production app on a seeded database, with stand-ins for the device. */
export async function renderApp(options: LaunchOptions = {}) {
  const environment = await prepareLaunch(options);
  render(<App services={environment.services} />);
  await advanceTime(0);
  await advanceTime();
  return environment;
}
