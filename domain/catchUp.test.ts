import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildPlan,
  getDate,
} from '../test/builders';
import { applyRequiredChange } from '../test/rotationBuilders';
import {
  buildExpiryChange,
  buildSkipChange,
  listCatchUpNights,
} from './catchUp';

const DINNERS = [buildDinner('A'), buildDinner('B')];

function listCatchUpDates(plans) {
  return listCatchUpNights(
    buildHousehold({ dinners: DINNERS, plans }),
    TODAY,
  ).map(night => night.date);
}

test('catch-up lists the seven nights before today, oldest first', () => {
  const plans = [0, -1, -7, -8].map(dayOffset =>
    buildPlan('A', getDate(dayOffset)),
  );

  expect(listCatchUpDates(plans)).toEqual([getDate(-7), getDate(-1)]);
});

test.each(['done', 'skipped'])('catch-up omits a %s plan', status => {
  expect(listCatchUpDates([buildPlan('A', getDate(-1), { status })])).toEqual(
    [],
  );
});

test.each(['out', 'leftovers'])('catch-up lists a planned "%s"', kind => {
  expect(listCatchUpDates([buildPlan(kind, getDate(-1))])).toEqual([
    getDate(-1),
  ]);
});

test('skipping marks one plan, logs nothing and takes its dinner out of the cycle', () => {
  const household = buildHousehold({
    dinners: DINNERS,
    plans: [buildPlan('A', getDate(-2)), buildPlan('B', getDate(-1))],
    cycleServed: ['A', 'B'],
  });

  const change = buildSkipChange(household, date => date === getDate(-2));

  expect(applyRequiredChange(household, change)).toMatchObject({
    plans: [{ status: 'skipped' }, { status: 'planned' }],
    logs: [],
    cycleServed: ['B'],
  });
});

test('a plan expires after 7 days and its dinner leaves the cycle', () => {
  const household = buildHousehold({
    dinners: DINNERS,
    plans: [buildPlan('A', getDate(-8)), buildPlan('B', getDate(-7))],
    cycleServed: ['A', 'B'],
  });

  expect(
    applyRequiredChange(household, buildExpiryChange(household, TODAY)),
  ).toMatchObject({
    plans: [{ status: 'skipped' }, { status: 'planned' }],
    cycleServed: ['B'],
  });
});

test('a done plan never expires', () => {
  const household = buildHousehold({
    dinners: DINNERS,
    plans: [buildPlan('A', getDate(-30), { status: 'done' })],
  });

  expect(buildExpiryChange(household, TODAY)).toBeNull();
});
