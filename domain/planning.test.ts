import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildMeal,
  buildPlan,
  buildWriteContext,
} from '../test/builders';
import { applyRequiredChange, buildPlans } from '../test/rotationBuilders';
import { buildPlanChange, buildPlanDeletion } from './planning';

function buildWeek(fields = {}) {
  return buildHousehold({
    dinners: [buildDinner('A'), buildDinner('B')],
    ...fields,
  });
}

function buildTonightPlan(household, meal) {
  return buildPlanChange(household, TODAY, meal, buildWriteContext());
}

test.each([
  [buildMeal('A'), 'A'],
  [{ kind: 'out' }, null],
  [{ kind: 'leftovers' }, null],
])('a chosen $kind becomes a pending manual plan', (meal, dinnerId) => {
  const household = buildWeek();

  expect(
    applyRequiredChange(household, buildTonightPlan(household, meal)).plans,
  ).toMatchObject([
    {
      date: TODAY,
      kind: meal.kind,
      dinnerId,
      status: 'planned',
      source: 'manual',
    },
  ]);
});

test.each(['planned', 'skipped'])(
  'a new plan replaces the %s plan of its date',
  status => {
    const household = buildWeek({ plans: [buildPlan('A', TODAY, { status })] });

    expect(
      applyRequiredChange(
        household,
        buildTonightPlan(household, buildMeal('B')),
      ).plans,
    ).toMatchObject([{ dinnerId: 'B', status: 'planned' }]);
  },
);

test.each([
  ['already has that meal', { plans: buildPlans('A') }],
  ['is logged', { logs: [buildLog('B', TODAY)] }],
])('planning writes nothing when the night %s', (_title, fields) => {
  expect(buildTonightPlan(buildWeek(fields), buildMeal('A'))).toBeNull();
});

test('a replaced dinner stays in the cycle', () => {
  const household = buildWeek({ plans: buildPlans('A'), cycleServed: ['A'] });

  expect(
    applyRequiredChange(household, buildTonightPlan(household, buildMeal('B')))
      .cycleServed,
  ).toEqual(['A']);
});

test('clearing deletes the plan and keeps its dinner in the cycle', () => {
  const household = buildWeek({ plans: buildPlans('A'), cycleServed: ['A'] });

  expect(
    applyRequiredChange(household, buildPlanDeletion(household, TODAY)),
  ).toMatchObject({ plans: [], cycleServed: ['A'] });
});

test('clearing an open night writes nothing', () => {
  expect(buildPlanDeletion(buildWeek(), TODAY)).toBeNull();
});
