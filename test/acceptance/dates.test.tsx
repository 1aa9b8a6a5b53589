import { buildPlan } from '../builders';
import { foregroundApp } from '../deviceEvents';
import { advanceTime, renderApp } from '../renderApp';
import { buildMenuRows, buildPlans } from '../rotationBuilders';
import {
  expectNoText,
  expectText,
  expectTonightCard,
  getControl,
} from '../screenQueries';
import { openTab, press } from '../userEvents';

const TWO_MINUTES_MS = 120_000;
const MENU = buildMenuRows({ Chili: 6, Tacos: 2 });
const NEXT_EVENING = '2027-01-13T18:00:00Z';

describe('with the screen open from 23:59 to 00:01', () => {
  const BEFORE_MIDNIGHT = {
    ...MENU,
    now: '2027-01-12T23:59:00-05:00',
    timeZone: 'America/New_York',
  };

  test('6 days becomes 7', async () => {
    await renderApp(BEFORE_MIDNIGHT);
    expectText('6 days');

    await advanceTime(TWO_MINUTES_MS);

    expectText('Wednesday 13 January');
    expectText('7 days');
  });

  test('tonight’s unconfirmed plan moves to catch-up', async () => {
    await renderApp({ ...BEFORE_MIDNIGHT, plans: buildPlans('Tacos') });

    await advanceTime(TWO_MINUTES_MS);

    expectText('Tacos · Yesterday');
  });

  test('the widget snapshot starts on the new day', async () => {
    const { getWidgetSnapshot } = await renderApp(BEFORE_MIDNIGHT);

    await advanceTime(TWO_MINUTES_MS);

    expect(getWidgetSnapshot().today).toBe('2027-01-13');
  });
});

describe('on foreground', () => {
  test('Week starts on the new day', async () => {
    await renderApp(MENU);
    await openTab('Week');

    await foregroundApp(NEXT_EVENING);

    expectText('13 – 19 January');
  });

  test('yesterday’s "Another idea" is forgotten', async () => {
    await renderApp(MENU);
    await press('Another idea');

    await foregroundApp(NEXT_EVENING);

    expectTonightCard('Chili');
  });

  test('a sheet that was opened for yesterday’s "tonight" is closed', async () => {
    await renderApp(MENU);
    await press('Something else…');

    await foregroundApp(NEXT_EVENING);

    expectNoText('What’s for tonight?');
  });

  test('today follows a change of time zone', async () => {
    const { services } = await renderApp(MENU);
    services.clock.timeZone = 'Pacific/Auckland';

    await foregroundApp();

    expectText('Wednesday 13 January');
  });
});

test('in New York a plan for 16 January is shown as Saturday', async () => {
  await renderApp({
    ...MENU,
    timeZone: 'America/New_York',
    plans: [buildPlan('Tacos', '2027-01-16')],
  });

  await openTab('Week');

  expect(getControl(/^Saturday 16 January, Tacos/)).toBeOnTheScreen();
});

test('in Los Angeles a log at 19:00 on 15 January is dated 15 January', async () => {
  const { readDatabase } = await renderApp({
    dinners: MENU.dinners,
    now: '2027-01-15T19:00:00-08:00',
    timeZone: 'America/Los_Angeles',
  });

  await press('We had this tonight');

  expect(readDatabase().logs).toMatchObject([{ date: '2027-01-15' }]);
});
