import { buildDinner, buildHousehold, buildLog } from '../test/builders';
import { getMonthHistory, listDinnerLogs } from './history';

const HOUSEHOLD = buildHousehold({
  dinners: [buildDinner('A'), buildDinner('B')],
  logs: [
    buildLog('A', '2026-11-30'),
    buildLog('A', '2026-12-01'),
    buildLog('out', '2026-12-02'),
    buildLog('B', '2026-12-03'),
    buildLog('A', '2026-12-14', { approximate: true }),
    buildLog('leftovers', '2026-12-20'),
    buildLog('A', '2026-12-31'),
    buildLog('B', '2027-01-01'),
  ],
});

test('a month lists its exact logs, newest first', () => {
  const { loggedNights } = getMonthHistory(HOUSEHOLD, '2026-12-01');

  expect(loggedNights.map(night => night.date)).toEqual([
    '2026-12-31',
    '2026-12-20',
    '2026-12-03',
    '2026-12-02',
    '2026-12-01',
  ]);
});

test('a month counts nights at home, different dinners, and out or leftovers', () => {
  expect(getMonthHistory(HOUSEHOLD, '2026-12-01')).toMatchObject({
    atHomeCount: 3,
    differentDinnerCount: 2,
    outOrLeftoversCount: 2,
  });
});

test('the log of a deleted dinner is still a night at home', () => {
  expect(
    getMonthHistory({ ...HOUSEHOLD, dinners: [] }, '2027-01-01'),
  ).toMatchObject({
    loggedNights: [{ meal: { kind: 'deleted' } }],
    atHomeCount: 1,
  });
});

test('the history of a dinner includes approximate logs, newest first', () => {
  expect(
    listDinnerLogs(HOUSEHOLD.logs, buildDinner('A')).map(log => log.date),
  ).toEqual(['2026-12-31', '2026-12-14', '2026-12-01', '2026-11-30']);
});
