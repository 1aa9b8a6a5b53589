import { getWeekday } from '../../domain/dates';
import { TODAY, buildDinner, buildLog } from '../builders';
import { renderApp } from '../renderApp';
import { buildMenuRows, buildPlans } from '../rotationBuilders';
import {
  expectNoText,
  expectSelectedTab,
  expectText,
  expectTonightCard,
  getControl,
  listLabels,
} from '../screenQueries';
import { SEARCH_LABEL, enterText, openTab, press } from '../userEvents';

const MENU = buildMenuRows({ Chili: 20, Soup: 10, Tacos: 3 });
const LOGGED_TACOS = {
  ...MENU,
  logs: [...MENU.logs, buildLog('Tacos', TODAY)],
};
const BUSY_TONIGHT = { busyWeekdays: [getWeekday(TODAY)] };

describe('a suggestion', () => {
  test('shows the dinner’s days, bar, effort and notes', async () => {
    await renderApp(
      buildMenuRows(
        { Chili: 7 },
        { Chili: { effort: 'involved', notes: 'Soak the beans' } },
      ),
    );

    expectText('7 days');
    expect(getControl('How due it is', 'progressbar')).toHaveAccessibilityValue(
      { now: 50 },
    );
    expectTonightCard('Involved');
    expectText('Soak the beans');
  });

  test('that was never had reads "Never" and is due', async () => {
    await renderApp({ dinners: [buildDinner('Chili')] });

    expectText('Never');
    expectText('Due');
  });

  test('that is planned for a later night carries a tag', async () => {
    await renderApp({ ...MENU, plans: buildPlans('— — Chili') });

    expectTonightCard('Planned Thu');
  });

  test('on a busy night with no quick dinner comes from the whole menu', async () => {
    await renderApp({ ...MENU, settings: BUSY_TONIGHT });

    expectTonightCard('Chili');
    expectText('No quick dinners');
  });
});

describe('"Another idea"', () => {
  test('wraps around after the last candidate and stores nothing', async () => {
    const { readDatabase } = await renderApp(MENU);
    const previousRows = readDatabase();

    for (const expectedName of ['Soup', 'Tacos', 'Chili']) {
      await press('Another idea');
      expectTonightCard(expectedName);
    }
    expect(readDatabase()).toEqual(previousRows);
  });

  test('says so when there is one candidate', async () => {
    await renderApp({ dinners: [buildDinner('Chili')] });

    await press('Another idea');

    expectText('No other dinner to suggest');
  });

  test('changes the dinner that is logged', async () => {
    await renderApp(MENU);

    await press('Another idea');
    await press('We had this tonight');

    expectText('Soup logged for tonight');
  });
});

describe('a planned night', () => {
  test.each([
    ['Tacos', 'Tacos', 'We had this tonight'],
    ['out', 'Eating out', 'We ate out tonight'],
    ['leftovers', 'Leftovers', 'We had leftovers'],
  ])('shows %s first and logs it in one tap', async (mealId, title, action) => {
    await renderApp({ ...MENU, plans: buildPlans(mealId) });
    expectTonightCard(title);
    expectText('Planned');

    await press(action);

    expectTonightCard(title);
    expectTonightCard('Had tonight');
  });
});

test.each(['Eating out', 'Leftovers'])(
  '"Out / leftovers" logs %s',
  async title => {
    await renderApp(MENU);

    await press('Out / leftovers');
    await press(title);

    expectTonightCard(title);
    expectTonightCard('Had tonight');
  },
);

describe('"Something else…"', () => {
  test('plans the chosen dinner without logging it, also after "Another idea"', async () => {
    await renderApp({ ...MENU, plans: buildPlans('Tacos') });
    await press('Another idea');

    await press('Something else…');
    await press(/^Soup, /);

    expectTonightCard('Soup');
    expectText('Planned');
    expectNoText('Had tonight');
  });

  test('adds and plans a dinner that the search does not find', async () => {
    await renderApp(MENU);
    await press('Something else…');

    await enterText(SEARCH_LABEL, 'Ramen');
    await press('Add “Ramen”');

    expectTonightCard('Ramen');
  });
});

describe('a logged night', () => {
  test('is replaced after confirmation', async () => {
    await renderApp(LOGGED_TACOS);
    await press('Change tonight');

    await press(/^Soup, /);
    expectText('“Tacos” is already logged for tonight. Log “Soup” instead?');
    await press('Replace');

    expectTonightCard('Soup');
    expectText('0 days');
  });

  test('is kept when the replacement is cancelled', async () => {
    await renderApp(LOGGED_TACOS);
    await press('Change tonight');

    await press('Out');
    await press('Cancel');

    expectTonightCard('Tacos');
  });

  test('returns to a suggestion when its log is removed', async () => {
    await renderApp(LOGGED_TACOS);
    await press('Change tonight');

    await press('Remove');

    expectTonightCard('Chili');
  });

  test('links to a later night that has the same dinner', async () => {
    await renderApp({ ...LOGGED_TACOS, plans: buildPlans('— — Tacos') });

    await press('Also planned for Thursday. Change it?');

    expectText('Thursday 14 January');
    expectText('Planned: Tacos');
  });
});

test('with every dinner archived the card leads to Menu', async () => {
  await renderApp({ dinners: [buildDinner('Chili', { archived: true })] });
  expectText('Every dinner is archived');

  await press('Open Menu');

  expectSelectedTab('Menu');
});

describe('"Coming up"', () => {
  test('lists the next nights and plans the one that is tapped', async () => {
    await renderApp({ ...MENU, plans: buildPlans('— Soup — out') });

    await press('Thursday, Open');
    await press(/^Tacos, /);

    expect(listLabels(/^\w+day, /)).toEqual([
      'Wednesday, Soup',
      'Thursday, Tacos',
      'Friday, Eating out',
    ]);
  });

  test('"Full week" opens this week, also after next week was shown', async () => {
    await renderApp(MENU);
    await openTab('Week');
    await press('Next week', 'radio');
    await openTab('Tonight');

    await press('Full week');

    expect(getControl('This week', 'radio')).toBeChecked();
  });
});
