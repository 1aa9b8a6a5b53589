import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
} from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import expectedSnapshot from '../test/fixtures/widget-snapshot.json';
import { buildWidgetSnapshot } from './widgetSnapshot';

function buildWeek(fields) {
  return buildWidgetSnapshot(buildHousehold(fields), TODAY).week;
}

test('the snapshot equals the fixture that Swift and Kotlin decode', () => {
  const household = buildHousehold({
    dinners: ['Fish tacos', 'Curry', 'Omelettes', 'Pizza'].map(name =>
      buildDinner(name),
    ),
    logs: [
      buildLog('Fish tacos', TODAY),
      buildLog('Curry', getDate(-24)),
      buildLog('Pizza', getDate(-4)),
    ],
    plans: [
      buildPlan('Fish tacos', TODAY, { status: 'done' }),
      ...buildPlans('— Curry Omelettes Pizza out — leftovers'),
    ],
    settings: { proActive: true },
  });

  expect(buildWidgetSnapshot(household, TODAY)).toStrictEqual(expectedSnapshot);
});

test('each row shows the plan of its own date', () => {
  const week = buildWeek({
    ...buildMenuRows({ Tacos: 20, Chili: 2 }),
    plans: buildPlans('Tacos Chili'),
  });

  expect(week.slice(0, 2).map(night => night.tonight)).toEqual([
    { name: 'Tacos', days: 20 },
    { name: 'Chili', days: 3 },
  ]);
});

test('an open row shows the suggestion for its own weekday', () => {
  const week = buildWeek({
    ...buildMenuRows(
      { A: 20, Quick: 2, Fixed: 1 },
      { Quick: { effort: 'quick' }, Fixed: { fixedWeekday: 5 } },
    ),
    settings: { busyWeekdays: [3] },
  });

  expect(week.map(night => night.tonight.name).join(' ')).toBe(
    'A Quick A Fixed A A A',
  );
});

test.each([
  ['out', 'Out', 'Eating out'],
  ['leftovers', 'Leftovers', 'Leftovers'],
  ['deleted-id', 'Deleted dinner', 'Deleted dinner'],
])('a night logged as %s shows as had', (mealId, had, title) => {
  const [tonight] = buildWeek({
    dinners: [buildDinner('A')],
    logs: [buildLog(mealId, TODAY)],
  });

  expect(tonight).toMatchObject({
    had,
    tonight: null,
    display: { state: 'had', title },
  });
});

test.each([
  ['Add your first dinner', []],
  ['Every dinner is archived', [buildDinner('A', { archived: true })]],
])('a menu with nothing to suggest reads "%s"', (title, dinners) => {
  expect(buildWeek({ dinners })[0]).toMatchObject({
    tonight: null,
    display: { state: 'empty', title },
  });
});

test('a household without the entitlement is not Pro', () => {
  expect(buildWidgetSnapshot(buildHousehold(), TODAY).isPro).toBe(false);
});
