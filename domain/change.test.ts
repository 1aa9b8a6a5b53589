import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  getDate,
} from '../test/builders';
import { buildPlans } from '../test/rotationBuilders';
import { applyChange, invertChange, isDeviceOnlyChange } from './change';

const HOUSEHOLD = buildHousehold({
  dinners: [buildDinner('A'), buildDinner('B')],
  logs: [buildLog('A', getDate(-3)), buildLog('B', getDate(-1))],
  plans: buildPlans('A'),
  cycleServed: ['A'],
});

test('a saved row is inserted in date order', () => {
  const { logs } = applyChange(HOUSEHOLD, {
    logs: { save: [buildLog('out', getDate(-2))] },
  });

  expect(logs.map(log => log.date)).toEqual([-3, -2, -1].map(getDate));
});

test('a table without affected rows keeps its identity', () => {
  expect(applyChange(HOUSEHOLD, { logs: { save: [] } }).logs).toBe(
    HOUSEHOLD.logs,
  );
});

test('the inverse of a change restores inserted, replaced and deleted values', () => {
  const change = {
    dinners: { save: [buildDinner('A', { archived: true })] },
    logs: { save: [buildLog('B', TODAY)] },
    plans: { deleteIds: [HOUSEHOLD.plans[0].id] },
    cycleServed: [],
    settings: { busyWeekdays: [1] },
  };

  expect(
    applyChange(
      applyChange(HOUSEHOLD, change),
      invertChange(HOUSEHOLD, change),
    ),
  ).toEqual(HOUSEHOLD);
});

test('the inverse of a change holds only the settings that it changed', () => {
  expect(
    invertChange(HOUSEHOLD, { settings: { rotationMode: 'favourites' } })
      .settings,
  ).toEqual({ rotationMode: 'equal' });
});

test.each([
  [{ settings: { proActive: true, notificationId: null } }, true],
  [{ settings: { proActive: true, reminderOn: true } }, false],
  [{ cycleServed: [] }, false],
])('isDeviceOnlyChange(%j) is %s', (change, expected) => {
  expect(isDeviceOnlyChange(change)).toBe(expected);
});
