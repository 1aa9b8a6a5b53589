import {
  LONG_NAMES,
  ONE_DINNER,
  SAMPLE,
  buildSmallHousehold,
} from '../households';
import { buildDinner } from '../../builders';
import { openSheet, openTab, tap, type Scene } from './scene';

const OPEN_WEEK = openTab('Week');
const OPEN_WEDNESDAY = openSheet(/^Wednesday 13/);

export const WEEK_SCENES: Scene[] = [
  { name: 'week-empty', steps: [OPEN_WEEK], expectedText: 'Add a few dinners' },
  {
    name: 'week-planned',
    household: SAMPLE,
    steps: [OPEN_WEEK],
    expectedText: 'This week',
  },
  {
    name: 'week-long-names',
    household: LONG_NAMES,
    steps: [OPEN_WEEK],
    expectedText: 'This week',
  },
  {
    name: 'week-drafted',
    household: SAMPLE,
    steps: [OPEN_WEEK, tap('Next week', 'radio'), tap('Draft my week')],
    expectedText: 'Planned 7 nights',
  },
  {
    name: 'week-partly-drafted',
    household: buildSmallHousehold({
      dinners: [buildDinner('Chili'), buildDinner('Curry')],
      settings: { busyWeekdays: [2, 4] },
    }),
    steps: [OPEN_WEEK, tap('Draft my week')],
    expectedText: 'need a quick dinner',
  },
  {
    name: 'week-night-sheet',
    household: SAMPLE,
    steps: [OPEN_WEEK, OPEN_WEDNESDAY],
    expectedText: 'Planned:',
  },
  {
    name: 'week-night-sheet-empty',
    steps: [OPEN_WEEK, OPEN_WEDNESDAY],
    expectedText: 'No dinners to choose from',
  },
  {
    name: 'week-night-sheet-long-names',
    household: LONG_NAMES,
    steps: [OPEN_WEEK, openSheet(/^Tuesday 12/)],
    expectedText: 'Planned:',
  },
  {
    name: 'week-move-sheet',
    household: SAMPLE,
    steps: [OPEN_WEEK, OPEN_WEDNESDAY, openSheet('Move')],
    expectedText: 'Push back a day',
  },
  {
    name: 'week-move-sheet-long-names',
    household: LONG_NAMES,
    steps: [OPEN_WEEK, openSheet(/^Tuesday 12/), openSheet('Move')],
    expectedText: 'Push back a day',
  },
  {
    name: 'history-empty',
    household: ONE_DINNER,
    steps: [OPEN_WEEK, tap('History')],
    expectedText: 'Nothing logged this month',
  },
  {
    name: 'history-full',
    household: SAMPLE,
    steps: [OPEN_WEEK, tap('History')],
    expectedText: 'January 2027',
  },
  {
    name: 'history-long-names',
    household: LONG_NAMES,
    steps: [OPEN_WEEK, tap('History')],
    expectedText: 'Slow-cooked',
  },
];
