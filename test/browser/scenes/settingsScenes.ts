import { serializeBackup } from '../../../domain/backup/backupFile';
import { TIMESTAMP } from '../../builders';
import { LONG_NAMES, SAMPLE, SMALL } from '../households';
import {
  chooseBackup,
  openSheet,
  openTab,
  pauseClock,
  selectInPanel,
  tap,
  type Scene,
} from './scene';

const OPEN_SETTINGS = openTab('Settings');
const OPEN_UPGRADE = [OPEN_SETTINGS, tap('Upgrade to Pro')];
const SELECT_YEARLY = [...OPEN_UPGRADE, tap(/^Yearly/, 'radio')];
const TOGGLE_REMINDER = tap('Remind me to plan', 'switch');

const setStoreOutcome = (outcome: string) =>
  selectInPanel('Store outcome', outcome);

function buildPurchaseScene(outcome: string, expectedText: string): Scene {
  return {
    name: `upgrade-purchase-${outcome}`,
    household: SAMPLE,
    steps: [...SELECT_YEARLY, setStoreOutcome(outcome), tap('Subscribe')],
    expectedText,
  };
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    household: SAMPLE,
    steps: [OPEN_SETTINGS, TOGGLE_REMINDER],
    expectedText: 'Busy nights',
  },
  {
    name: 'settings-data',
    household: SMALL,
    steps: [OPEN_SETTINGS, tap(/^Export a backup/)],
    expectedText: 'Last: 12 Jan',
  },
  {
    name: 'settings-restore-busy',
    household: SMALL,
    steps: [OPEN_SETTINGS, preview => preview.openFileChooser()],
    expectedText: 'Erase all data',
  },
  {
    name: 'settings-reminder-denied',
    steps: [
      OPEN_SETTINGS,
      selectInPanel('Notification permission', 'denied'),
      TOGGLE_REMINDER,
    ],
    expectedText: 'Open phone settings',
  },
  {
    name: 'settings-reminder-sheet',
    steps: [OPEN_SETTINGS, openSheet(/^When/)],
    expectedText: 'When do you plan?',
  },
  {
    name: 'settings-restore-dialog',
    household: SMALL,
    steps: [OPEN_SETTINGS, chooseBackup(serializeBackup(SAMPLE, TIMESTAMP))],
    expectedText: 'Restore this backup?',
  },
  {
    name: 'settings-invalid-backup-dialog',
    steps: [OPEN_SETTINGS, chooseBackup('{')],
    expectedText: 'Not a valid backup',
  },
  {
    name: 'settings-erase-dialog',
    household: SMALL,
    steps: [OPEN_SETTINGS, tap('Erase all data')],
    expectedText: 'Erase all data?',
  },
  {
    name: 'settings-pro',
    household: SMALL,
    steps: [...SELECT_YEARLY, tap('Subscribe'), tap('Done')],
    expectedText: 'Active. Thank you!',
  },
  {
    name: 'privacy',
    steps: [OPEN_SETTINGS, tap('Privacy')],
    expectedText: 'Your dinners stay on this phone',
  },
  {
    name: 'upgrade-locked',
    household: SAMPLE,
    steps: OPEN_UPGRADE,
    expectedText: 'Subscribe',
  },
  {
    name: 'upgrade-empty-menu',
    steps: OPEN_UPGRADE,
    expectedText: 'Subscribe',
  },
  {
    name: 'upgrade-long-names',
    household: LONG_NAMES,
    steps: OPEN_UPGRADE,
    expectedText: 'Subscribe',
  },
  {
    name: 'upgrade-prices-loading',
    household: SAMPLE,
    steps: [
      OPEN_SETTINGS,
      setStoreOutcome('timeout'),
      pauseClock(),
      tap('Upgrade to Pro'),
    ],
    expectedText: 'Getting prices',
  },
  {
    name: 'upgrade-store-unavailable',
    household: SAMPLE,
    steps: [setStoreOutcome('offline'), ...OPEN_UPGRADE],
    expectedText: 'The store isn’t available',
  },
  {
    name: 'upgrade-purchase-busy',
    household: SAMPLE,
    steps: [
      ...SELECT_YEARLY,
      setStoreOutcome('timeout'),
      pauseClock(),
      tap('Subscribe'),
    ],
    expectedText: 'Waiting for the store',
  },
  buildPurchaseScene('pending', 'Waiting for approval'),
  buildPurchaseScene('offline', 'Couldn’t reach the store'),
  buildPurchaseScene('timeout', 'taking too long'),
  buildPurchaseScene('refused', 'The store couldn’t do that'),
  buildPurchaseScene('success', 'Welcome to Pro'),
  {
    name: 'upgrade-nothing-to-restore',
    household: SAMPLE,
    steps: [...OPEN_UPGRADE, tap('Restore purchases')],
    expectedText: 'Nothing to restore',
  },
  {
    name: 'upgrade-active',
    household: SAMPLE,
    steps: [
      ...SELECT_YEARLY,
      tap('Subscribe'),
      tap('Done'),
      tap('Dinnerwheel Pro'),
    ],
    expectedText: 'You have Pro',
  },
];
