import { renderApp } from './renderApp';
import { buildMenuRows } from './rotationBuilders';
import type { LaunchOptions } from './testStore';
import { openTab } from './userEvents';

export const MENU = buildMenuRows({ Chili: 20, Soup: 10, Tacos: 3 });
export const OPEN_WEEK = 'Open, Open, Open, Open, Open, Open, Open';

/** Renders the app with `MENU` and opens the Week tab. */
export async function renderWeek(options: LaunchOptions = {}) {
  const environment = await renderApp({ ...MENU, ...options });
  await openTab('Week');
  return environment;
}
