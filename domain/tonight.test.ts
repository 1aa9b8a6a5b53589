import { TODAY, buildHousehold, buildLog, buildPlan } from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import { getMealName } from './labels';
import { getTonight } from './tonight';

const BUSY_TODAY = { busyWeekdays: [2] };
const MENU = buildMenuRows({ A: 3, B: 20, C: 10 }, { A: { effort: 'quick' } });

function getTonightFor(fields) {
  return getTonight(buildHousehold(fields), TODAY);
}

function listCandidateNames(fields) {
  return getTonightFor(fields).candidates.map(getMealName);
}

test('candidates rank by days, whatever their frequency', () => {
  const rows = buildMenuRows(
    { A: 10, B: 20 },
    { A: { frequencyDays: 7 }, B: { frequencyDays: 60 } },
  );

  expect(listCandidateNames(rows)).toEqual(['B', 'A']);
});

test('dinners that were never had come first, in name order', () => {
  expect(
    listCandidateNames(buildMenuRows({ Z: null, A: 400, M: null })),
  ).toEqual(['M', 'Z', 'A']);
});

test('an archived dinner is not a candidate', () => {
  expect(
    listCandidateNames(
      buildMenuRows({ A: 3, B: 20 }, { B: { archived: true } }),
    ),
  ).toEqual(['A']);
});

test('the planned dinner comes first and appears once', () => {
  expect(listCandidateNames({ ...MENU, plans: buildPlans('A') })).toEqual([
    'A',
    'B',
    'C',
  ]);
});

test.each([
  ['out', 'Eating out'],
  ['leftovers', 'Leftovers'],
])('a planned "%s" comes first', (kind, name) => {
  expect(listCandidateNames({ ...MENU, plans: buildPlans(kind) })).toEqual([
    name,
    'B',
    'C',
    'A',
  ]);
});

test('a skipped plan does not come first', () => {
  const plans = [buildPlan('A', TODAY, { status: 'skipped' })];

  expect(listCandidateNames({ ...MENU, plans })).toEqual(['B', 'C', 'A']);
});

test('a busy night offers only quick dinners', () => {
  expect(listCandidateNames({ ...MENU, settings: BUSY_TODAY })).toEqual(['A']);
});

test('a slower dinner planned for a busy night still comes first', () => {
  expect(
    listCandidateNames({
      ...MENU,
      plans: buildPlans('C'),
      settings: BUSY_TODAY,
    }),
  ).toEqual(['C', 'A']);
});

test('a busy night with no active quick dinner offers every dinner, with a notice', () => {
  const rows = buildMenuRows(
    { A: 3, B: 20, C: 10 },
    { A: { effort: 'quick', archived: true } },
  );

  const tonight = getTonightFor({ ...rows, settings: BUSY_TODAY });

  expect(tonight.candidates.map(getMealName)).toEqual(['B', 'C']);
  expect(tonight.hasNoQuickDinners).toBe(true);
});

test.each([
  ['a busy night that has a quick dinner', { ...MENU, settings: BUSY_TODAY }],
  ['an ordinary night', buildMenuRows({ B: 20 })],
  ['an empty menu', { settings: BUSY_TODAY }],
])('%s has no quick-dinner notice', (_title, fields) => {
  expect(getTonightFor(fields).hasNoQuickDinners).toBe(false);
});

test('a logged night has no candidates', () => {
  expect(
    getTonightFor({ ...MENU, logs: [buildLog('B', TODAY)] }),
  ).toMatchObject({
    night: { state: 'logged' },
    candidates: [],
  });
});
