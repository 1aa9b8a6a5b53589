import type { Timestamp } from '../types';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;

const DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/;
const TIMESTAMP_PATTERN =
  /^(.{10})[T ]((?:[01]\d|2[0-3]):\d\d(?::\d\d(?:\.\d{1,9})?)?)(?:Z|([+-]\d\d):?(\d\d))?$/;

/** True for a `YYYY-MM-DD` date that exists, from `MIN_YEAR` to `MAX_YEAR`. */
export function isCalendarDate(text: string): boolean {
  const [, year = 0, month = 0, day = 0] =
    DATE_PATTERN.exec(text)?.map(Number) ?? [];
  // Date.UTC carries an out-of-range day or month into another month.
  const monthIndex = new Date(Date.UTC(year, month - 1, day)).getUTCMonth();
  return year >= MIN_YEAR && year <= MAX_YEAR && monthIndex === month - 1;
}

/**
 * Converts an ISO 8601 date and time to UTC with milliseconds. `text` without an
 * offset is read as UTC. Returns null when `text` is not a valid instant.
 */
export function normalizeTimestamp(text: string): Timestamp | null {
  const [, date = '', time, offsetHours = '+00', offsetMinutes = '00'] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  if (!isCalendarDate(date)) {
    return null;
  }
  const instant = new Date(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  const year = instant.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR ? instant.toISOString() : null;
}
