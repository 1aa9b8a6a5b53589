import fc from 'fast-check';
import { addDays, formatDate } from '../../domain/dates';
import { getDaysSince } from '../../domain/freshness';
import { getLocalDate, getNextMidnight } from '../../domain/localTime';
import { buildDinner, buildLog } from '../builders';
import { FakeClock } from '../fakeClock';
import { SEED } from './arbitraries';

const HOUR_MS = 3_600_000;
const PARAMETERS = { seed: SEED, numRuns: 100 };

/** From UTC−11 to UTC+14, with fractional offsets, a 30-minute DST and DST at midnight. */
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];

/** The DST transitions of those zones in 2027, a new year and a leap day. */
const BOUNDARY_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-09-26',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2028-01-01',
  '2028-02-29',
];

const instantArbitrary = fc
  .tuple(
    fc.constantFrom(...BOUNDARY_DATES),
    fc.integer({ min: -36 * 4, max: 36 * 4 }),
  )
  .map(
    ([date, quarterHours]) => Date.parse(date) + (quarterHours * HOUR_MS) / 4,
  );

// Intl is the oracle, because it shares no code with the app's date arithmetic.
describe.each(TIME_ZONES)('in %s', timeZone => {
  const zone = new FakeClock(timeZone);
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const weekdayFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'long',
  });

  function countDateChanges(start, hourCount) {
    const dates = Array.from({ length: hourCount + 1 }, (_, hour) =>
      dateFormat.format(start + hour * HOUR_MS),
    );
    return new Set(dates).size - 1;
  }

  test('days since is the number of local midnights that have passed', () => {
    fc.assert(
      fc.property(instantArbitrary, fc.nat(120), (loggedAt, hourCount) => {
        const logs = [buildLog('A', getLocalDate(loggedAt, zone))];
        const today = getLocalDate(loggedAt + hourCount * HOUR_MS, zone);

        expect(getDaysSince(logs, buildDinner('A'), today)).toBe(
          countDateChanges(loggedAt, hourCount),
        );
      }),
      PARAMETERS,
    );
  });

  test('a local date is shown with its local weekday', () => {
    fc.assert(
      fc.property(instantArbitrary, now => {
        expect(formatDate(getLocalDate(now, zone), 'dddd')).toBe(
          weekdayFormat.format(now),
        );
      }),
      PARAMETERS,
    );
  });

  test('the next midnight is the first instant of the next local date', () => {
    fc.assert(
      fc.property(instantArbitrary, now => {
        const midnight = getNextMidnight(now, zone);

        expect(dateFormat.format(midnight - 1)).toBe(dateFormat.format(now));
        expect(dateFormat.format(midnight)).toBe(
          addDays(dateFormat.format(now), 1),
        );
      }),
      PARAMETERS,
    );
  });
});
