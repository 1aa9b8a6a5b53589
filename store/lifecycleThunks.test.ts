import { buildDinner, buildLog, buildPlan, getDate } from '../test/builders';
import { launchStore } from '../test/testStore';
import { refreshDeviceState, refreshToday } from './lifecycleThunks';
import { selectMenu } from './selectors';

const DINNERS = [buildDinner('A')];

function getDaysSince(store) {
  return selectMenu(store.getState()).active[0].daysSince;
}

test('launch skips a plan older than 7 days, without a toast', async () => {
  const { store, readDatabase } = await launchStore({
    dinners: DINNERS,
    plans: [buildPlan('A', getDate(-8))],
  });

  expect(readDatabase().plans).toMatchObject([{ status: 'skipped' }]);
  expect(store.getState().toast.content).toBeNull();
});

test('a new day skips the plan that has become older than 7 days', async () => {
  const { store, readDatabase } = await launchStore({
    dinners: DINNERS,
    plans: [buildPlan('A', getDate(-7))],
  });
  jest.setSystemTime(Date.parse(getDate(1)));

  store.dispatch(refreshToday());

  expect(readDatabase().plans).toMatchObject([{ status: 'skipped' }]);
});

test('6 days becomes 7 between 23:59 and 00:01', async () => {
  const { store } = await launchStore({
    dinners: DINNERS,
    logs: [buildLog('A', '2027-01-06')],
    timeZone: 'America/New_York',
    now: '2027-01-12T23:59-05:00',
  });
  expect(getDaysSince(store)).toBe(6);
  jest.setSystemTime(Date.parse('2027-01-13T00:01-05:00'));

  store.dispatch(refreshToday());

  expect(getDaysSince(store)).toBe(7);
});

test('a 23-hour day counts as one day', async () => {
  const { store } = await launchStore({
    dinners: DINNERS,
    logs: [buildLog('A', '2027-03-26')],
    timeZone: 'Europe/Berlin',
    now: '2027-03-29T00:10+02:00',
  });

  expect(getDaysSince(store)).toBe(3);
});

test('after travel west, a log keeps its date and reads 0 days', async () => {
  const { store, services } = await launchStore({
    dinners: DINNERS,
    logs: [buildLog('A', '2027-01-13')],
    timeZone: 'Pacific/Auckland',
    now: '2027-01-13T19:00+13:00',
  });
  services.clock.timeZone = 'Pacific/Honolulu';

  store.dispatch(refreshDeviceState());

  expect(store.getState()).toMatchObject({
    today: '2027-01-12',
    household: { logs: [{ date: '2027-01-13' }] },
  });
  expect(getDaysSince(store)).toBe(0);
});
