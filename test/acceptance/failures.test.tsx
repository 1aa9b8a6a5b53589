import { relaunchApp, renderApp } from '../renderApp';
import { buildMenuRows } from '../rotationBuilders';
import {
  expectSelectedTab,
  expectText,
  expectTonightCard,
  getControl,
  listDinnerLabels,
  queryControl,
} from '../screenQueries';
import { failStatement } from '../statementFailures';
import {
  enterText,
  openEditor,
  openTab,
  press,
  pressTwice,
} from '../userEvents';

const MENU = buildMenuRows({ Chili: 20, Tacos: 3 });

describe('a failed write', () => {
  test('shows an error and leaves Tonight unlogged', async () => {
    const { database } = await renderApp(MENU);
    failStatement(database, 1);

    await press('We had this tonight');

    expectText('Couldn’t save that');
    expectText('20 days');
    expect(queryControl('Undo')).toBeNull();
  });

  test('keeps the editor’s text, so that Save can be repeated', async () => {
    const { database } = await renderApp();
    await openEditor();
    await enterText('Name', 'Ramen');
    failStatement(database, 1);

    await press('Save');
    expectText('Couldn’t save that');

    await press('Save');
    expectText('Ramen · Never');
  });

  test('keeps the selection of Quick start', async () => {
    const { database } = await renderApp();
    await press('Quick start');
    await press('Tacos', 'checkbox');
    failStatement(database, 1);

    await press('Add 1 dinner');

    expectText('Couldn’t save that');
    expect(getControl('Tacos', 'checkbox')).toBeChecked();
  });
});

describe('a double tap', () => {
  test.each([
    ['Tonight', 'We had this tonight'],
    ['Week', 'Draft my week'],
  ])('on %s’s "%s" is reverted by one Undo', async (tabName, action) => {
    const { readDatabase } = await renderApp(MENU);
    const previousRows = readDatabase();
    await openTab(tabName);

    await pressTwice(action);
    await press('Undo');

    expect(readDatabase()).toEqual(previousRows);
  });

  test('on Save adds one dinner and goes back once', async () => {
    await renderApp();
    await openEditor();
    await enterText('Name', 'Ramen');

    await pressTwice('Save');

    expect(listDinnerLabels()).toEqual(['Ramen, Never, Due']);
  });

  test('on "+" opens one editor', async () => {
    await renderApp();
    await openTab('Menu');

    await pressTwice('Add a dinner');
    await press('Back');

    expectSelectedTab('Menu');
  });
});

describe('a database that does not open', () => {
  function renderFailedLaunch() {
    return renderApp({
      ...MENU,
      configureServices: ({ openDatabase }) =>
        openDatabase.mockRejectedValueOnce(new Error('openDatabase failed')),
    });
  }

  test('replaces the splash screen with an explanation', async () => {
    const { services } = await renderFailedLaunch();

    expectText('Couldn’t open your dinners');
    expect(services.hideSplashScreen).toHaveBeenCalled();
  });

  test('opens with its data on Retry', async () => {
    await renderFailedLaunch();

    await press('Retry');

    expectTonightCard('Chili');
  });
});

test('a database from a newer version asks for an update, and Retry leaves it intact', async () => {
  const { services, database, readDatabase } = await renderApp(MENU);
  const previousRows = readDatabase();
  database.execute('PRAGMA user_version = 999');

  await relaunchApp(services);
  await press('Retry');

  expectText('Update Dinnerwheel');
  expect(services.openDatabase).toHaveBeenCalledTimes(3);
  expect(readDatabase()).toEqual(previousRows);
});

test('a render error shows a failure screen, and Retry returns to the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp(MENU);
  jest.spyOn(services.clock, 'is24HourFormat').mockImplementation(() => {
    throw new Error('is24HourFormat failed');
  });

  await openTab('Settings');
  expectText('Something went wrong');

  await press('Retry');
  expectTonightCard('Chili');
});
