import { TODAY, buildLog, getDate } from '../test/builders';
import { NEVER } from './freshness';
import {
  formatDaysSince,
  formatLogDate,
  formatLongDate,
  formatNightName,
  formatWeekRange,
} from './labels';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [16, '16 days'],
  [NEVER, 'Never'],
])('%d days since reads "%s"', (daysSince, expected) => {
  expect(formatDaysSince(daysSince)).toBe(expected);
});

test('a long date names its weekday', () => {
  expect(formatLongDate('2027-01-16')).toBe('Saturday 16 January');
});

test.each([
  ['2027-01-09', false, 'Sat 9 Jan'],
  ['2027-01-09', true, 'Around 9 Jan'],
  ['2026-12-12', false, 'Sat 12 Dec 2026'],
])(
  'a log of %s with approximate %s reads "%s"',
  (date, approximate, expected) => {
    expect(formatLogDate(buildLog('A', date, { approximate }), TODAY)).toBe(
      expected,
    );
  },
);

test.each([
  [0, 'tonight'],
  [-1, 'yesterday'],
  [6, 'Monday'],
  [-6, 'Wednesday'],
  [7, 'Tue 19 Jan'],
  [-7, 'Tue 5 Jan'],
])('the night %i days from today is named "%s"', (dayOffset, expected) => {
  expect(formatNightName(getDate(dayOffset), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-12', '12 – 18 January'],
  ['2027-01-28', '28 Jan – 3 Feb'],
  ['2026-12-29', '29 Dec – 4 Jan'],
])('the week from %s reads "%s"', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});
