import { TODAY, buildDinner, buildLog, buildPlan } from '../../builders';
import {
  ALL_ARCHIVED,
  LONG_NAMES,
  ONE_DINNER,
  SAMPLE,
  SMALL,
  buildCatchUpHousehold,
  buildLongNameHousehold,
  buildSmallHousehold,
} from '../households';
import { fill, openSheet, tap, type Scene } from './scene';

const SEARCH = 'Search or add a dinner';
const LOGGED = buildSmallHousehold({ logs: [buildLog('Tacos', TODAY)] });

export const TONIGHT_SCENES: Scene[] = [
  { name: 'first-run', expectedText: 'Add your first dinner' },
  { name: 'tonight-suggestion', household: SMALL, expectedText: '20 days' },
  { name: 'tonight-planned', household: SAMPLE, expectedText: 'Quick only' },
  {
    name: 'tonight-long-name',
    household: LONG_NAMES,
    expectedText: 'Quick only',
  },
  {
    name: 'tonight-one-dinner',
    household: ONE_DINNER,
    steps: [tap('Another idea')],
    expectedText: 'No other dinner',
  },
  {
    name: 'tonight-no-quick-dinners',
    household: buildSmallHousehold({
      dinners: [buildDinner('Chili')],
      settings: { busyWeekdays: [2] },
    }),
    expectedText: 'No quick dinners',
  },
  {
    name: 'tonight-planned-out',
    household: buildSmallHousehold({ plans: [buildPlan('out', TODAY)] }),
    expectedText: 'A night off',
  },
  {
    name: 'tonight-logged',
    household: SMALL,
    steps: [tap('We had this tonight')],
    expectedText: 'Undo',
  },
  {
    name: 'tonight-logged-long-name',
    household: LONG_NAMES,
    steps: [tap('We had this tonight')],
    expectedText: 'Undo',
  },
  {
    name: 'tonight-logged-leftovers',
    household: buildSmallHousehold({ logs: [buildLog('leftovers', TODAY)] }),
    expectedText: 'Had tonight',
  },
  {
    name: 'tonight-all-archived',
    household: ALL_ARCHIVED,
    expectedText: 'Every dinner is archived',
  },
  {
    name: 'tonight-out-sheet',
    household: SMALL,
    steps: [openSheet('Out / leftovers')],
    expectedText: 'Not cooking tonight?',
  },
  {
    name: 'tonight-picker',
    household: SAMPLE,
    steps: [openSheet('Something else…')],
    expectedText: 'What’s for tonight?',
  },
  {
    name: 'tonight-picker-no-result',
    household: SMALL,
    steps: [openSheet('Something else…'), fill(SEARCH, 'Пельмени')],
    expectedText: 'Add “Пельмени”',
  },
  {
    name: 'tonight-change-sheet',
    household: LOGGED,
    steps: [openSheet('Change tonight')],
    expectedText: 'Logged: Tacos',
  },
  {
    name: 'tonight-replace-dialog',
    household: LOGGED,
    steps: [openSheet('Change tonight'), tap(/^Chili/)],
    expectedText: 'Replace what you had?',
  },
  {
    name: 'catch-up-one-night',
    household: buildCatchUpHousehold(1),
    expectedText: 'Did you have this?',
  },
  {
    name: 'catch-up-collapsed',
    household: buildCatchUpHousehold(4),
    expectedText: 'Show 2 more',
  },
  {
    name: 'catch-up-expanded-long-names',
    household: buildLongNameHousehold(-4),
    steps: [tap('Show 2 more')],
    expectedText: 'Did you have these?',
  },
  {
    name: 'catch-up-change-sheet',
    household: buildCatchUpHousehold(1),
    steps: [openSheet(/^Change Chili/)],
    expectedText: 'What did you have?',
  },
];
