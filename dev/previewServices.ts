import { MILLISECONDS_PER_DAY } from '../domain/dates';
import type { AppServices, Clock } from '../services/types';
import { FakeReminders } from '../test/fakeReminders';
import BrowserTimePicker from './standIns/BrowserTimePicker';
import { openBrowserDatabase } from './standIns/browserDatabase';
import { browserFiles } from './standIns/browserFiles';
import { FakeBilling } from './standIns/fakeBilling';

export const DAY_OFFSET_KEY = 'dayOffset';
const SUBSCRIBED_KEY = 'isSubscribed';

export function getDayOffset(): number {
  return Number(localStorage.getItem(DAY_OFFSET_KEY));
}

export const clock: Clock = {
  getNow: () => Date.now() + getDayOffset() * MILLISECONDS_PER_DAY,
  getUtcOffsetMinutes: instant => -new Date(instant).getTimezoneOffset(),
  is24HourFormat: () =>
    !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
};

export const reminders = new FakeReminders();

export const billing = new FakeBilling(clock);
// The fake store account outlives a reload, as a real one does.
Object.defineProperty(billing, 'isSubscribed', {
  get: () => localStorage.getItem(SUBSCRIBED_KEY) === 'true',
  set: isSubscribed =>
    localStorage.setItem(SUBSCRIBED_KEY, String(isSubscribed)),
});

async function showText(text: string): Promise<void> {
  const dialog = document.getElementById('share-sheet') as HTMLDialogElement;
  dialog.querySelector('pre')?.replaceChildren(text);
  dialog.showModal();
}

export function createPreviewServices(
  widgets: AppServices['widgets'],
): AppServices {
  return {
    openDatabase: openBrowserDatabase,
    clock,
    reminders,
    billing,
    subscribeToPurchases: billing.subscribeToPurchases,
    widgets,
    backupFiles: browserFiles,
    // In a browser, navigation follows the address bar instead: /tonight, /week, /upgrade.
    deepLinks: {
      getInitialUrl: async () => null,
      subscribe: () => () => undefined,
    },
    shareText: showText,
    openSystemSettings: () =>
      showText('A phone would open its notification settings.'),
    openUrl: url => showText(`A phone would open ${url}`),
    hideSplashScreen: () => Promise.resolve(),
    TimePicker: BrowserTimePicker,
  };
}
