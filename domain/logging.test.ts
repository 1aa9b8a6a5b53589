import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildMeal,
  buildPlan,
  buildWriteContext,
  getDate,
} from '../test/builders';
import { applyRequiredChange, buildPlans } from '../test/rotationBuilders';
import { getDaysSince } from './freshness';
import { buildLogChange, buildLogDeletion } from './logging';

const DINNERS = [buildDinner('A'), buildDinner('B')];

function applyLog(fields, meal, date = TODAY) {
  const household = buildHousehold({ dinners: DINNERS, ...fields });
  return applyRequiredChange(
    household,
    buildLogChange(household, [{ date, meal }], buildWriteContext()),
  );
}

function applyLogDeletion(fields, log) {
  const household = buildHousehold({ dinners: DINNERS, ...fields });
  return applyRequiredChange(
    household,
    buildLogDeletion(household, log, TODAY),
  );
}

describe('logging a meal', () => {
  test.each([0, -3, -400])(
    'dates the log on its own night, %i days from today',
    dayOffset => {
      expect(
        applyLog({}, buildMeal('A'), getDate(dayOffset)).logs,
      ).toMatchObject([
        {
          date: getDate(dayOffset),
          kind: 'dinner',
          dinnerId: 'A',
          approximate: false,
        },
      ]);
    },
  );

  test.each(['out', 'leftovers'])('stores "%s" without a dinner', kind => {
    expect(applyLog({}, { kind }).logs).toMatchObject([
      { kind, dinnerId: null },
    ]);
  });

  test.each(['B', 'out'])(
    'replaces the exact log "%s" of that date',
    mealId => {
      const { logs } = applyLog(
        { logs: [buildLog(mealId, TODAY)] },
        buildMeal('A'),
      );

      expect(logs).toMatchObject([{ dinnerId: 'A' }]);
    },
  );

  test('keeps an approximate log of that date', () => {
    const approximateLog = buildLog('B', TODAY, { approximate: true });

    expect(applyLog({ logs: [approximateLog] }, buildMeal('A')).logs).toContain(
      approximateLog,
    );
  });

  test('writes nothing when the same meal is already logged', () => {
    const household = buildHousehold({
      dinners: DINNERS,
      logs: [buildLog('A', TODAY)],
    });

    expect(
      buildLogChange(
        household,
        [{ date: TODAY, meal: buildMeal('A') }],
        buildWriteContext(),
      ),
    ).toBeNull();
  });

  test.each(['A', 'B'])(
    'completes only the plan of that date when %s is had',
    name => {
      const { plans } = applyLog({ plans: buildPlans('A B') }, buildMeal(name));

      expect(plans.map(plan => plan.status)).toEqual(['done', 'planned']);
    },
  );

  test('keeps the planned dinner in the cycle when it is had', () => {
    const household = applyLog(
      { plans: buildPlans('A'), cycleServed: ['A'] },
      buildMeal('A'),
    );

    expect(household.cycleServed).toEqual(['A']);
  });

  test.each([buildMeal('B'), { kind: 'out' }])(
    'takes the planned dinner out of the cycle for a different $kind log',
    meal => {
      const household = applyLog(
        { plans: buildPlans('A'), cycleServed: ['A', 'B'] },
        meal,
      );

      expect(household.cycleServed).toEqual(['B']);
    },
  );

  test('keeps a redrafted dinner in the cycle when its skipped night is logged later', () => {
    const plans = [
      buildPlan('A', getDate(-9), { status: 'skipped' }),
      buildPlan('A', getDate(1)),
    ];

    const household = applyLog(
      { plans, cycleServed: ['A'] },
      buildMeal('B'),
      getDate(-9),
    );

    expect(household.cycleServed).toEqual(['A']);
  });
});

describe('deleting a log', () => {
  const olderLog = buildLog('A', getDate(-20));
  const newerLog = buildLog('A', getDate(-2));

  function buildCompletedNight(date) {
    return {
      logs: [buildLog('A', date)],
      plans: [buildPlan('A', date, { status: 'done' })],
      cycleServed: ['A'],
    };
  }

  test.each([
    ['newer', newerLog, 20],
    ['older', olderLog, 2],
  ])('recomputes days since without the %s log', (_title, log, expected) => {
    const { logs } = applyLogDeletion({ logs: [olderLog, newerLog] }, log);

    expect(getDaysSince(logs, DINNERS[0], TODAY)).toBe(expected);
  });

  test('reopens the plan of today', () => {
    const fields = buildCompletedNight(TODAY);

    expect(applyLogDeletion(fields, fields.logs[0])).toMatchObject({
      plans: [{ status: 'planned' }],
      cycleServed: ['A'],
    });
  });

  test('skips a past plan and takes its dinner out of the cycle', () => {
    const fields = buildCompletedNight(getDate(-1));

    expect(applyLogDeletion(fields, fields.logs[0])).toMatchObject({
      plans: [{ status: 'skipped' }],
      cycleServed: [],
    });
  });

  test('does not reopen the plan of an archived dinner', () => {
    const fields = {
      ...buildCompletedNight(TODAY),
      dinners: [buildDinner('A', { archived: true })],
    };

    expect(applyLogDeletion(fields, fields.logs[0]).plans).toMatchObject([
      { status: 'skipped' },
    ]);
  });

  test('leaves the plan done when the deleted log is approximate', () => {
    const fields = buildCompletedNight(getDate(-3));
    const log = buildLog('B', getDate(-3), { approximate: true });

    const { plans } = applyLogDeletion(
      { ...fields, logs: [...fields.logs, log] },
      log,
    );

    expect(plans).toMatchObject([{ status: 'done' }]);
  });

  test('writes nothing when the log is already gone', () => {
    expect(buildLogDeletion(buildHousehold(), newerLog, TODAY)).toBeNull();
  });
});
