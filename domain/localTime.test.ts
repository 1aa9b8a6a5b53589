import { FakeClock } from '../test/fakeClock';
import {
  getLocalDate,
  getNextMidnight,
  getNextWeeklyInstant,
} from './localTime';

test.each([
  ['America/Los_Angeles', '2027-01-15T19:00-08:00', '2027-01-15'],
  ['Pacific/Pago_Pago', '2027-01-15T23:59-11:00', '2027-01-15'],
  ['Pacific/Kiritimati', '2027-01-15T00:00+14:00', '2027-01-15'],
  ['Asia/Kathmandu', '2027-01-14T23:59+05:45', '2027-01-14'],
  ['Asia/Kathmandu', '2027-01-15T00:00+05:45', '2027-01-15'],
  ['Europe/Berlin', '2027-03-29T00:30+02:00', '2027-03-29'],
])('in %s, %s is on %s', (zone, now, expected) => {
  expect(getLocalDate(Date.parse(now), new FakeClock(zone))).toBe(expected);
});

test.each([
  ['one minute before it', 'UTC', '2027-01-12T23:59Z', '2027-01-13T00:00Z'],
  ['at midnight', 'UTC', '2027-01-12T00:00Z', '2027-01-13T00:00Z'],
  [
    'on a 23-hour day',
    'Europe/Berlin',
    '2027-03-28T00:00+01:00',
    '2027-03-29T00:00+02:00',
  ],
  [
    'on a 25-hour day',
    'Europe/Berlin',
    '2027-10-31T00:00+02:00',
    '2027-11-01T00:00+01:00',
  ],
  [
    'when DST skips it',
    'America/Havana',
    '2027-03-13T20:00-05:00',
    '2027-03-14T01:00-04:00',
  ],
  [
    'when DST repeats it',
    'America/Havana',
    '2027-11-06T20:00-04:00',
    '2027-11-07T00:00-04:00',
  ],
])('the next midnight is found %s', (_title, zone, now, expected) => {
  expect(getNextMidnight(Date.parse(now), new FakeClock(zone))).toBe(
    Date.parse(expected),
  );
});

test.each([
  [
    'after DST ends',
    '18:00',
    '2027-10-27T09:00+02:00',
    '2027-10-31T18:00+01:00',
  ],
  [
    'after DST starts',
    '18:00',
    '2027-03-24T09:00+01:00',
    '2027-03-28T18:00+02:00',
  ],
  ['later today', '18:00', '2027-01-17T17:59+01:00', '2027-01-17T18:00+01:00'],
  [
    'next week once it has fired',
    '18:00',
    '2027-01-17T18:00+01:00',
    '2027-01-24T18:00+01:00',
  ],
  [
    'an hour later when DST skips it',
    '02:30',
    '2027-03-24T09:00+01:00',
    '2027-03-28T03:30+02:00',
  ],
  [
    'the first time when DST repeats it',
    '02:30',
    '2027-10-27T09:00+02:00',
    '2027-10-31T02:30+02:00',
  ],
])('a Sunday reminder in Berlin fires %s', (_title, time, now, expected) => {
  const zone = new FakeClock('Europe/Berlin');

  expect(getNextWeeklyInstant(Date.parse(now), 0, time, zone)).toBe(
    Date.parse(expected),
  );
});
