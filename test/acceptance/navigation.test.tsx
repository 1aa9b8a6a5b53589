import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildDinner } from '../builders';
import { openDeepLink, pressHardwareBack } from '../deviceEvents';
import { renderApp } from '../renderApp';
import {
  expectNoText,
  expectSelectedTab,
  expectText,
  getControl,
  queryControl,
} from '../screenQueries';
import { enterText, openEditor, openTab, press } from '../userEvents';

const MENU = { dinners: [buildDinner('Chili')] };

const LINKS = [
  ['dinnerwheel://tonight', 'We had this tonight'],
  ['dinnerwheel://week', 'Draft my week'],
  ['dinnerwheel://upgrade', 'Subscribe'],
];

function renderColdStart(url) {
  return renderApp({
    ...MENU,
    configureServices: ({ deepLinks }) =>
      deepLinks.getInitialUrl.mockResolvedValue(url),
  });
}

async function renderUnsavedEditor() {
  const environment = await renderApp(MENU);
  await openEditor();
  await enterText('Name', 'Ramen');
  return environment;
}

describe.each(LINKS)('%s', (url, mainAction) => {
  test('opens its screen on a cold start', async () => {
    await renderColdStart(url);

    expectText(mainAction);
  });

  test('opens its screen over a pushed screen', async () => {
    const { services } = await renderApp(MENU);
    await openEditor('Chili');

    await openDeepLink(services, url);

    expectText(mainAction);
  });

  test('closes an open sheet', async () => {
    const { services } = await renderApp(MENU);
    await press('Out / leftovers');

    await openDeepLink(services, url);

    expectNoText('Not cooking tonight?');
    expectText(mainAction);
  });
});

describe('a deep link', () => {
  test('closes an open dialog', async () => {
    const { services } = await renderApp(MENU);
    await openTab('Settings');
    await press('Erase all data');

    await openDeepLink(services, 'dinnerwheel://week');

    expectNoText('Erase all data?');
    expectSelectedTab('Week');
  });

  test('to Week shows this week, also after next week was shown', async () => {
    const { services } = await renderColdStart('dinnerwheel://week');
    await press('Next week', 'radio');

    await openDeepLink(services, 'dinnerwheel://week');

    expect(getControl('This week', 'radio')).toBeChecked();
  });

  test('to Upgrade, opened on a cold start and again, closes onto Tonight', async () => {
    const { services } = await renderColdStart('dinnerwheel://upgrade');
    await openDeepLink(services, 'dinnerwheel://upgrade');

    await press('Close');

    expectSelectedTab('Tonight');
  });

  test('to an unknown path is ignored', async () => {
    const { services } = await renderApp(MENU);

    await openDeepLink(services, 'dinnerwheel://DinnerEditor');

    expectSelectedTab('Tonight');
  });
});

describe('with an unsaved editor', () => {
  test('a link to Week is followed after Discard', async () => {
    const { services } = await renderUnsavedEditor();

    await openDeepLink(services, 'dinnerwheel://week');
    await press('Discard');

    expectSelectedTab('Week');
  });

  test('a link to Tonight keeps the typed text after "Keep editing"', async () => {
    const { services } = await renderUnsavedEditor();

    await openDeepLink(services, 'dinnerwheel://tonight');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramen');
  });

  test('a link to Upgrade closes onto the typed text', async () => {
    const { services } = await renderUnsavedEditor();

    await openDeepLink(services, 'dinnerwheel://upgrade');
    await press('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramen');
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    test('closes a sheet and keeps the screen under it', async () => {
      await renderUnsavedEditor();
      await press('Fixed night');

      await pressHardwareBack();

      expect(queryControl('Every Friday', 'radio')).toBeNull();
      expectText('New dinner');
    });

    test('closes a dialog without confirming it', async () => {
      await renderApp(MENU);
      await openEditor('Chili');
      await press('Delete dinner');

      await pressHardwareBack();

      expectNoText('Delete “Chili”?');
      expectText('Edit dinner');
    });

    test('asks before it leaves an unsaved editor', async () => {
      await renderUnsavedEditor();

      await pressHardwareBack();

      expectText('Discard your changes?');
    });

    test('leaves the screen once its sheet has closed', async () => {
      await renderApp(MENU);
      await openEditor('Chili');
      await press('Fixed night');

      await pressHardwareBack();
      await pressHardwareBack();

      expectSelectedTab('Menu');
    });
  });
}
