import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  getDate,
} from '../test/builders';
import { NEVER, getDaysSince, getFreshness } from './freshness';

const TACOS = buildDinner('Tacos', { frequencyDays: 30 });

test.each([
  ['is NEVER without a log', [], NEVER],
  [
    'uses the latest log',
    [buildLog('Tacos', getDate(-2)), buildLog('Tacos', getDate(-20))],
    2,
  ],
  [
    'counts an approximate log',
    [buildLog('Tacos', getDate(-14), { approximate: true })],
    14,
  ],
  ['is 0 for a log dated after today', [buildLog('Tacos', getDate(1))], 0],
  [
    'ignores other dinners, out and leftovers',
    [
      buildLog('Tacos', getDate(-9)),
      buildLog('Chili', getDate(-3)),
      buildLog('out', getDate(-2)),
      buildLog('leftovers', getDate(-1)),
    ],
    9,
  ],
])('days since %s', (_title, logs, expected) => {
  expect(getDaysSince(buildHousehold({ logs }).logs, TACOS, TODAY)).toBe(
    expected,
  );
});

test.each([
  [0, 0, 'fresh'],
  [15, 0.5, 'fresh'],
  [18, 0.6, 'almostDue'],
  [29, 29 / 30, 'almostDue'],
  [30, 1, 'due'],
  [45, 1, 'due'],
  [NEVER, 1, 'due'],
])(
  'a monthly dinner at %d days has a bar of %d and is %s',
  (daysSince, fraction, level) => {
    expect(getFreshness(TACOS, daysSince)).toEqual({
      daysSince,
      fraction,
      level,
    });
  },
);
