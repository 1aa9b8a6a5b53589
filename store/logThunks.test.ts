import { buildDinner, buildMeal, buildPlan, getDate } from '../test/builders';
import { launchStore } from '../test/testStore';
import { confirmCatchUpNights, logMeal } from './logThunks';

const DINNERS = [buildDinner('A'), buildDinner('B')];

test.each([
  ['America/Los_Angeles', '2027-01-15T19:00-08:00'],
  ['Pacific/Pago_Pago', '2027-01-15T23:59-11:00'],
  ['Pacific/Kiritimati', '2027-01-15T00:01+14:00'],
])('in %s, a meal logged at %s has the local date', async (timeZone, now) => {
  const { store, readDatabase } = await launchStore({
    dinners: DINNERS,
    timeZone,
    now,
  });

  store.dispatch(logMeal(store.getState().today, buildMeal('A')));

  expect(readDatabase().logs).toMatchObject([{ date: '2027-01-15' }]);
});

test('changing a catch-up night logs on that night', async () => {
  const { store, readDatabase } = await launchStore({
    dinners: DINNERS,
    plans: [buildPlan('A', '2027-01-12')],
    now: '2027-01-15T12:00Z',
  });

  store.dispatch(logMeal('2027-01-12', buildMeal('B')));

  expect(readDatabase()).toMatchObject({
    logs: [{ date: '2027-01-12', dinnerId: 'B' }],
    plans: [{ status: 'done' }],
  });
});

test('Confirm all logs each catch-up night as planned, and not tonight', async () => {
  const { store, readDatabase } = await launchStore({
    dinners: DINNERS,
    plans: ['A', 'out', 'leftovers', 'B'].map((mealId, index) =>
      buildPlan(mealId, getDate(index - 3)),
    ),
  });

  store.dispatch(confirmCatchUpNights());

  expect(readDatabase().logs).toMatchObject([
    { date: getDate(-3), dinnerId: 'A' },
    { date: getDate(-2), kind: 'out' },
    { date: getDate(-1), kind: 'leftovers' },
  ]);
});
