import {
  addDays,
  countDaysBetween,
  formatDate,
  formatTime,
  formatWeekday,
  getMonthStart,
  getWeekday,
  listDates,
  listMonthDates,
} from './dates';
import { WEEKDAYS } from './types';

test.each([
  ['the same day', '2027-01-12', '2027-01-12', 0],
  ['the start of European DST', '2027-03-26', '2027-03-29', 3],
  ['the end of American DST', '2027-11-06', '2027-11-08', 2],
  ['a leap day', '2028-02-28', '2028-03-01', 2],
  ['February of a common year', '2027-02-28', '2027-03-01', 1],
  ['a new year', '2026-12-31', '2027-01-01', 1],
  ['a reversed range', '2027-01-12', '2027-01-05', -7],
])('day arithmetic spans %s', (_title, start, end, dayCount) => {
  expect(countDaysBetween(start, end)).toBe(dayCount);
  expect(addDays(start, dayCount)).toBe(end);
});

test('listDates returns consecutive dates across a month boundary', () => {
  expect(listDates('2027-01-30', 3)).toEqual([
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
  ]);
});

test('weekdays are numbered from Sunday', () => {
  expect(listDates('2027-01-10', 7).map(getWeekday)).toEqual(WEEKDAYS);
});

test('a weekday number has the name of the dates that fall on it', () => {
  expect(WEEKDAYS.map(weekday => formatWeekday(weekday))).toEqual(
    listDates('2027-01-10', 7).map(date => formatDate(date, 'dddd')),
  );
});

test.each([
  ['2027-01-12', 0, '2027-01-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-12', -1, '2026-12-01'],
])('the month of %s plus %i starts on %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

test.each([
  ['2027-01-01', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-29'],
])('the month from %s ends on %s', (monthStart, expected) => {
  expect(listMonthDates(monthStart).at(-1)).toBe(expected);
});

test.each([
  ['17:00', true, '17:00'],
  ['17:00', false, '5:00 PM'],
  ['00:05', false, '12:05 AM'],
  ['12:30', false, '12:30 PM'],
])('%s with is24HourFormat %s reads %s', (time, is24HourFormat, expected) => {
  expect(formatTime(time, is24HourFormat)).toBe(expected);
});
