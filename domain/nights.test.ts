import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
} from '../test/builders';
import { buildPlans } from '../test/rotationBuilders';
import { findNextPlannedDate, getNight, hasEffortConflict } from './nights';

const DINNERS = [
  buildDinner('A'),
  buildDinner('Quick', { effort: 'quick' }),
  buildDinner('Fixed', { fixedWeekday: 2 }),
];

test.each([
  ['no rows', {}, 'open'],
  ['a pending plan', { plans: buildPlans('A') }, 'planned'],
  [
    'a skipped plan',
    { plans: [buildPlan('A', TODAY, { status: 'skipped' })] },
    'open',
  ],
  [
    'an approximate log',
    { logs: [buildLog('A', TODAY, { approximate: true })] },
    'open',
  ],
  [
    'an exact log and a pending plan',
    { logs: [buildLog('out', TODAY)], plans: buildPlans('A') },
    'logged',
  ],
])('the state of a night with %s', (_title, rows, expected) => {
  expect(
    getNight(buildHousehold({ dinners: DINNERS, ...rows }), TODAY).state,
  ).toBe(expected);
});

test.each([
  ['A', [2], true],
  ['A', [3], false],
  ['Quick', [2], false],
  ['Fixed', [2], false],
  ['out', [2], false],
])(
  '%s on a Tuesday with busy weekdays %j has an effort conflict: %s',
  (mealId, busyWeekdays, expected) => {
    const household = buildHousehold({
      dinners: DINNERS,
      plans: buildPlans(mealId),
      settings: { busyWeekdays },
    });

    expect(hasEffortConflict(getNight(household, TODAY))).toBe(expected);
  },
);

test('the next planned date of a dinner is its first pending plan after the given date', () => {
  const household = buildHousehold({
    dinners: DINNERS,
    plans: [
      ...buildPlans('A Quick — A A'),
      buildPlan('A', getDate(2), { status: 'skipped' }),
    ],
  });

  expect(findNextPlannedDate(household, DINNERS[0], TODAY)).toBe(getDate(3));
});
