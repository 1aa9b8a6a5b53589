import { TODAY, buildDinner, buildLog, buildPlan, getDate } from '../builders';
import { MENU, OPEN_WEEK, renderWeek } from '../renderWeek';
import { buildPlans } from '../rotationBuilders';
import {
  expectSelectedTab,
  expectText,
  getControl,
  getWeekText,
  listLabels,
} from '../screenQueries';
import { press } from '../userEvents';

test('seven rows from today show what was had, what is planned and what is busy', async () => {
  await renderWeek({
    logs: [buildLog('Tacos', TODAY)],
    plans: buildPlans('— Chili — out leftovers'),
    settings: { busyWeekdays: [4] },
  });

  expect(listLabels(/ January, /)).toEqual([
    'Tuesday 12 January, Tacos, Medium, Had',
    'Wednesday 13 January, Chili, Medium · Never',
    'Thursday 14 January, Open, Busy',
    'Friday 15 January, Eating out',
    'Saturday 16 January, Leftovers',
    'Sunday 17 January, Open',
    'Monday 18 January, Open',
  ]);
});

test('an empty menu leads to Menu instead of a draft', async () => {
  await renderWeek({ dinners: [], logs: [] });

  await press('Add dinners');

  expectSelectedTab('Menu');
});

describe('"Draft my week"', () => {
  test('reports the nights planned and the reason for an open one', async () => {
    await renderWeek({
      plans: buildPlans('out'),
      settings: { busyWeekdays: [4] },
    });

    await press('Draft my week');

    expectText('Planned 5 nights');
    expectText('Thursday needs a quick dinner');
  });

  test('is undone in one step', async () => {
    await renderWeek();
    await press('Draft my week');

    await press('Undo');

    expect(getWeekText()).toBe(OPEN_WEEK);
  });

  test('is disabled when no night is open', async () => {
    await renderWeek({ plans: buildPlans('out out out out out out out') });

    expect(getControl('Draft my week')).toBeDisabled();
    expectText('Every night is sorted. Tap one to change it.');
  });

  test('labels a fixed night', async () => {
    await renderWeek({
      dinners: [buildDinner('Pizza', { fixedWeekday: 5 })],
      logs: [],
    });

    await press('Draft my week');

    expect(listLabels(/Pizza/)).toEqual([
      'Friday 15 January, Pizza, Every Friday',
    ]);
  });

  test('fills only next week while next week is shown', async () => {
    await renderWeek();
    await press('Next week', 'radio');

    await press('Draft my week');
    expectText('19 – 25 January');
    expect(getWeekText()).not.toContain('Open');

    await press('This week', 'radio');
    expect(getWeekText()).toBe(OPEN_WEEK);
  });
});

describe('Share', () => {
  test('sends logged, out, leftovers, fixed and open nights', async () => {
    const { services } = await renderWeek({
      dinners: [...MENU.dinners, buildDinner('Pizza', { fixedWeekday: 5 })],
      logs: [buildLog('Tacos', TODAY)],
      plans: buildPlans('— out leftovers Pizza'),
    });

    await press('Share');

    expect(services.shareText.mock.lastCall[0].split('\n').slice(1)).toEqual([
      'Tue – Tacos',
      'Wed – Out',
      'Thu – Leftovers',
      'Fri – Pizza',
      'Sat – —',
      'Sun – —',
      'Mon – —',
    ]);
  });

  test('sends next week while next week is shown', async () => {
    const { services } = await renderWeek({
      plans: [buildPlan('Soup', getDate(7))],
    });
    await press('Next week', 'radio');

    await press('Share');

    expect(services.shareText.mock.lastCall[0]).toMatch(
      /^Week of Tue 19 Jan\nTue – Soup\n/,
    );
  });

  test('reports a share sheet that does not open', async () => {
    const { services } = await renderWeek();
    services.shareText.mockRejectedValue(new Error('shareText failed'));

    await press('Share');

    expectText('Couldn’t open the share sheet');
  });
});
