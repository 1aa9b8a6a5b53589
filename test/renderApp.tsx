import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../App';
import type { TestServices } from './testServices';
import { prepareLaunch, type LaunchOptions } from './testStore';

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

/** Covers a sheet's closing animation and the double-tap window. */
const SETTLE_DURATION_MS = 400;

/** The preset's default `fontScale` of 2 would select the large-text layouts. */
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

export async function advanceTime(milliseconds = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function mountApp(services: TestServices) {
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  render(<App services={services} />);
  await advanceTime();
}

/** Renders the production app on a seeded database, with stand-ins for the device. */
export async function renderApp(options: LaunchOptions = {}) {
  const environment = await prepareLaunch(options);
  await mountApp(environment.services);
  return environment;
}

/** Closes the app and launches it on the same database, at the ISO instant `now`. */
export async function relaunchApp(services: TestServices, now?: string) {
  screen.unmount();
  jest.setSystemTime(now ? new Date(now) : Date.now());
  await mountApp(services);
}
