import { SMALL } from '../households';
import { openTab, tap, type Scene, type Step } from './scene';

/** Settings calls this constructor, through the clock, while it renders. */
const breakDateTimeFormat: Step = ({ page }) =>
  page.evaluate(() => {
    Object.defineProperty(Intl, 'DateTimeFormat', {
      get() {
        throw new Error('Injected render failure');
      },
    });
  });

export const FAILURE_SCENES: Scene[] = [
  {
    name: 'failure-write',
    household: SMALL,
    sql: `CREATE TRIGGER rejectLog BEFORE INSERT ON MealLog BEGIN SELECT RAISE(ABORT, 'Injected write failure'); END`,
    steps: [tap('We had this tonight')],
    expectedText: 'Couldn’t save that',
  },
  {
    name: 'failure-unreadable-database',
    household: SMALL,
    sql: 'DROP TABLE MealLog',
    expectedText: 'Couldn’t open your dinners',
  },
  {
    name: 'failure-newer-database',
    household: SMALL,
    sql: 'PRAGMA user_version = 999',
    expectedText: 'Update Dinnerwheel',
  },
  {
    name: 'failure-crash',
    steps: [breakDateTimeFormat, openTab('Settings')],
    expectedText: 'Something went wrong',
    expectedConsoleError: /Injected render failure/,
  },
];
