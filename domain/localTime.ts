import {
  DAYS_PER_WEEK,
  MILLISECONDS_PER_DAY,
  addDays,
  getDateFromDayNumber,
  getDayNumber,
  getWeekday,
} from './dates';
import type { LocalDate, Weekday } from './types';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Instants are milliseconds since the Unix epoch. */
export interface TimeZone {
  /** Minutes east of UTC at `instant`. */
  getUtcOffsetMinutes(instant: number): number;
}

function getOffsetMilliseconds(instant: number, zone: TimeZone): number {
  return zone.getUtcOffsetMinutes(instant) * MILLISECONDS_PER_MINUTE;
}

export function getLocalDate(instant: number, zone: TimeZone): LocalDate {
  const wallClock = instant + getOffsetMilliseconds(instant, zone);
  return getDateFromDayNumber(Math.floor(wallClock / MILLISECONDS_PER_DAY));
}

/**
 * Returns the instant at which the wall clock reads `time` (`HH:mm`) on `date`.
 * A time that DST repeats resolves to its first occurrence, and a time that DST
 * skips moves forward by the length of the gap.
 */
function getInstant(date: LocalDate, time: string, zone: TimeZone): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const wallClock =
    getDayNumber(date) * MILLISECONDS_PER_DAY +
    (hours * 60 + minutes) * MILLISECONDS_PER_MINUTE;
  const offsetBefore = getOffsetMilliseconds(
    wallClock - MILLISECONDS_PER_DAY,
    zone,
  );
  const offsetAfter = getOffsetMilliseconds(
    wallClock + MILLISECONDS_PER_DAY,
    zone,
  );
  const offsetInEffect = [offsetBefore, offsetAfter].find(
    offset => getOffsetMilliseconds(wallClock - offset, zone) === offset,
  );
  return wallClock - (offsetInEffect ?? offsetBefore);
}

export function getNextMidnight(now: number, zone: TimeZone): number {
  return getInstant(addDays(getLocalDate(now, zone), 1), '00:00', zone);
}

/** Returns the first instant after `now` that falls on `weekday` at `time`. */
export function getNextWeeklyInstant(
  now: number,
  weekday: Weekday,
  time: string,
  zone: TimeZone,
): number {
  const today = getLocalDate(now, zone);
  const daysAhead =
    (weekday - getWeekday(today) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const instant = getInstant(addDays(today, daysAhead), time, zone);
  return instant > now
    ? instant
    : getInstant(addDays(today, daysAhead + DAYS_PER_WEEK), time, zone);
}
