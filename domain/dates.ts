import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { weakMapMemoize } from 'reselect';
import type { LocalDate, Weekday } from './types';

// Local dates are parsed as UTC so that arithmetic ignores zones and DST.
dayjs.extend(utc);

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const WEEKDAYS_FROM_MONDAY: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Days since 1970-01-01. Memoized because every write looks up each dinner's latest date. */
export const getDayNumber = weakMapMemoize(
  (date: LocalDate): number => dayjs.utc(date).valueOf() / MILLISECONDS_PER_DAY,
);

export function getDateFromDayNumber(dayNumber: number): LocalDate {
  return dayjs.utc(dayNumber * MILLISECONDS_PER_DAY).format(LOCAL_DATE_FORMAT);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return getDayNumber(end) - getDayNumber(start);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getDateFromDayNumber(getDayNumber(date) + dayCount);
}

export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

export function getWeekday(date: LocalDate): Weekday {
  return dayjs.utc(date).day();
}

/** Returns the first day of the month that is `monthOffset` months from `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return dayjs
    .utc(date)
    .startOf('month')
    .add(monthOffset, 'month')
    .format(LOCAL_DATE_FORMAT);
}

export function listMonthDates(monthStart: LocalDate): LocalDate[] {
  return listDates(monthStart, dayjs.utc(monthStart).daysInMonth());
}

/** `template` uses Day.js tokens. */
export function formatDate(date: LocalDate, template: string): string {
  return dayjs.utc(date).format(template);
}

export function formatWeekday(
  weekday: Weekday,
  template: 'dd' | 'ddd' | 'dddd' = 'dddd',
): string {
  return dayjs.utc(0).day(weekday).format(template);
}

/** `time` is `HH:mm`. */
export function formatTime(time: string, is24HourFormat: boolean): string {
  return is24HourFormat ? time : formatDate(`1970-01-01T${time}`, 'h:mm A');
}
