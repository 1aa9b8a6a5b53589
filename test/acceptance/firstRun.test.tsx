import { screen } from '@testing-library/react-native';
import { buildDinner } from '../builders';
import { relaunchApp, renderApp } from '../renderApp';
import {
  expectSelectedTab,
  expectText,
  expectTonightCard,
  getControl,
  getWeekText,
  listDinnerLabels,
  queryControl,
} from '../screenQueries';
import { openTab, press } from '../userEvents';

test('the splash screen hides once the first screen is ready', async () => {
  const { services } = await renderApp();

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('"Add my own" leads to Menu', async () => {
  await renderApp();

  await press('Add my own');

  expectSelectedTab('Menu');
  expectText('What do you usually cook?');
});

test('a drafted week takes three taps, one per dinner and one to open Week, and survives a relaunch', async () => {
  const { services } = await renderApp();

  await press('Quick start');
  await press('Tacos', 'checkbox');
  await press('Chili', 'checkbox');
  await press('Add 2 dinners');
  await openTab('Week');
  await press('Draft my week');
  await relaunchApp(services);
  await openTab('Week');

  expect(getWeekText()).toBe('Chili, Tacos, Chili, Tacos, Chili, Tacos, Chili');
});

describe('Quick start', () => {
  test('asks before Back discards the selected dinners', async () => {
    await renderApp();
    await press('Quick start');
    await press('Tacos', 'checkbox');

    await press('Back');

    expectText('Discard your changes?');
  });

  test('Back lands on Menu', async () => {
    await renderApp();
    await press('Quick start');

    await press('Back');

    expectSelectedTab('Menu');
  });

  test('adding leads to Tonight, with the dinner last had about 2 weeks ago', async () => {
    await renderApp();
    await press('Quick start');

    await press('Tacos', 'checkbox');
    await press('Add 1 dinner');

    expectSelectedTab('Tonight');
    expectTonightCard('Tacos');
    expectText('14 days');
  });

  test('each "last had" answer sets its own dinner’s days', async () => {
    await renderApp();
    await press('Quick start');

    for (const [name, answer] of [
      ['Tacos', 'This week'],
      ['Pizza', 'About a month'],
      ['Curry', 'Longer'],
      ['Soup', 'Never'],
    ]) {
      await press(name, 'checkbox');
      await press(`Last had ${name}: About 2 weeks`);
      await press(answer, 'radio');
    }
    await press('Add 4 dinners');
    await openTab('Menu');

    expect(listDinnerLabels()).toEqual([
      'Soup, Never, Due',
      'Curry, 60 days, Due',
      'Pizza, 30 days, Due',
      'Tacos, 3 days',
    ]);
  });

  test('deselecting the only dinner disables the main action', async () => {
    await renderApp();
    await press('Quick start');

    await press('Tacos', 'checkbox');
    await press('Tacos', 'checkbox');

    expect(getControl('Choose your dinners')).toBeDisabled();
  });

  test('opened from Menu, it shows an existing dinner as added', async () => {
    await renderApp({ dinners: [buildDinner('tacos')] });
    await openTab('Menu');

    await press('Add several dinners');
    await press('Quick start');

    expect(screen.getByLabelText('Tacos, already added')).toBeOnTheScreen();
    expect(queryControl('Tacos', 'checkbox')).toBeNull();
  });
});
