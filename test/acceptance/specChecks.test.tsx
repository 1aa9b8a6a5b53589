import { screen } from '@testing-library/react-native';
import { getWeekday } from '../../domain/dates';
import { CURRENT_HOUSEHOLD } from '../backupBuilders';
import { TODAY, buildDinner, buildLog, buildPlan, getDate } from '../builders';
import { openDeepLink } from '../deviceEvents';
import { renderApp } from '../renderApp';
import { buildMenuRows, buildPlans } from '../rotationBuilders';
import {
  expectNoText,
  expectSelectedTab,
  expectText,
  expectTonightCard,
  getControl,
  getWeekText,
} from '../screenQueries';
import { enterText, openEditor, openTab, press } from '../userEvents';

const WEEK_OF_DINNERS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

const FULL_WEEK = {
  dinners: WEEK_OF_DINNERS.map(name => buildDinner(name)),
  plans: buildPlans(WEEK_OF_DINNERS.join(' ')),
};

test('1. Empty first run', async () => {
  await renderApp();

  expectSelectedTab('Tonight');
  expectText('Add your first dinner');
});

test('2. Prefilled editor', async () => {
  const { readDatabase } = await renderApp();
  await openEditor();

  await enterText('Name', 'Chili');
  await press('Save');

  expectText('Chili · Never');
  expect(readDatabase().dinners).toMatchObject([
    { name: 'Chili', effort: 'medium', frequencyDays: 14 },
  ]);
});

test('3. Days and bar', async () => {
  await renderApp({
    dinners: [buildDinner('Tacos', { frequencyDays: 7 })],
    logs: [buildLog('Tacos', getDate(-16))],
  });

  await openTab('Menu');

  expectText('Tacos · 16 days');
  expect(screen.getByLabelText('How due it is')).toHaveAccessibilityValue({
    now: 100,
    max: 100,
  });
});

test('4. Tonight’s pick', async () => {
  await renderApp(buildMenuRows({ A: 3, B: 20 }));
  expectTonightCard('B');

  await press('Another idea');

  expectTonightCard('A');
});

test('5. Busy night', async () => {
  await renderApp({
    ...buildMenuRows({ A: 3, B: 20 }, { A: { effort: 'quick' } }),
    settings: { busyWeekdays: [getWeekday(TODAY)] },
  });

  expectTonightCard('A');
  expectText('Quick only');
});

test('6. Log and undo', async () => {
  await renderApp(buildMenuRows({ A: 3, B: 20 }));

  await press('We had this tonight');
  expectTonightCard('B');
  expectText('0 days');

  await press('Undo');
  expectTonightCard('B');
  expectText('20 days');
});

test('7. Catch-up', async () => {
  const { readDatabase } = await renderApp({
    dinners: [buildDinner('Tacos')],
    plans: [buildPlan('Tacos', getDate(-1))],
  });
  expectText('Tacos · Yesterday');

  await press('Skip Tacos, Yesterday');

  expectNoText('Tacos · Yesterday');
  expect(readDatabase()).toMatchObject({
    logs: [],
    plans: [{ status: 'skipped' }],
  });
});

test('8. No repeats in draft', async () => {
  await renderApp(buildMenuRows({ A: 20, B: 10, C: 1 }));
  await openTab('Week');

  await press('Draft my week');

  expect(getWeekText()).toBe('A, B, C, A, B, C, A');
});

test('9. Share text', async () => {
  const { services } = await renderApp(FULL_WEEK);
  await openTab('Week');

  await press('Share');

  expect(services.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Week of Tue 12 Jan',
    'Tue – A',
    'Wed – B',
    'Thu – C',
    'Fri – D',
    'Sat – E',
    'Sun – F',
    'Mon – G',
  ]);
});

test('10. Reminder denied', async () => {
  const { services } = await renderApp();
  services.reminders.permissionStatus = 'denied';
  await openTab('Settings');

  await press('Remind me to plan', 'switch');

  expect(getControl('Remind me to plan', 'switch')).not.toBeChecked();
  expectText(/^Allow notifications for Dinnerwheel/);
  expect(services.reminders.scheduled.size).toBe(0);
});

test('11. Backup round trip', async () => {
  const { services, readDatabase } = await renderApp(CURRENT_HOUSEHOLD);
  const { dinners, logs, plans } = readDatabase();
  await openTab('Settings');
  await press('Export a backup');
  const [{ text }] = services.backupFiles.cachedFiles;
  await press('Erase all data');
  await press('Erase everything');
  expect(readDatabase()).toMatchObject({ dinners: [], logs: [], plans: [] });

  services.backupFiles.setPickedText(text);
  await press('Restore a backup');
  await press('Restore');
  const restoredRows = readDatabase();
  expect(restoredRows).toMatchObject({ dinners, logs, plans });

  services.backupFiles.setPickedText(text.slice(0, text.length / 2));
  await openTab('Settings');
  await press('Restore a backup');
  expectText('Not a valid backup');
  expect(readDatabase()).toEqual(restoredRows);
});

// The native widgets draw "Upgrade to use" when `isPro` is false. Their own tests cover that.
test('12. Pro widget lock', async () => {
  const { services, getWidgetSnapshot } = await renderApp(FULL_WEEK);
  expect(getWidgetSnapshot().isPro).toBe(false);

  await openDeepLink(services, 'dinnerwheel://upgrade');
  await press('Subscribe');

  expect(getWidgetSnapshot()).toMatchObject({
    isPro: true,
    week: WEEK_OF_DINNERS.map(summary => ({ summary })),
  });
});
