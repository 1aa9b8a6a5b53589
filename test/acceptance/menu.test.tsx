import { screen } from '@testing-library/react-native';
import { TODAY, buildLog } from '../builders';
import { renderApp } from '../renderApp';
import { buildMenuRows, buildPlans } from '../rotationBuilders';
import {
  expectNoText,
  expectText,
  getControl,
  getWeekText,
  listDinnerLabels,
} from '../screenQueries';
import {
  SEARCH_LABEL,
  enterText,
  openTab,
  performAccessibilityAction,
  press,
} from '../userEvents';

const MENU = buildMenuRows(
  { Chili: 20, Crêpes: 14, Борщ: 1, Stew: 40 },
  { Crêpes: { frequencyDays: 7 }, Stew: { archived: true } },
);

async function renderMenu(options = {}) {
  const environment = await renderApp({ ...MENU, ...options });
  await openTab('Menu');
  return environment;
}

test('the most overdue dinner comes first, under a count of those due', async () => {
  await renderMenu();

  expect(listDinnerLabels()).toEqual([
    'Crêpes, 14 days, Due',
    'Chili, 20 days, Due',
    'Борщ, 1 day',
  ]);
  expectText('3 dinners · 2 due');
});

test('the archived group expands at the end of the list', async () => {
  await renderMenu();

  await press('Archived (1)');

  expect(getControl('Archived (1)')).toBeExpanded();
  expect(listDinnerLabels().at(-1)).toBe('Stew, 40 days');
});

describe('search', () => {
  test('filters the rows, archived ones included', async () => {
    await renderMenu();

    await enterText(SEARCH_LABEL, 'e');

    expect(listDinnerLabels()).toEqual([
      'Crêpes, 14 days, Due',
      'Stew, 40 days',
    ]);
  });

  test('"Clear search" shows every row again', async () => {
    await renderMenu();
    await enterText(SEARCH_LABEL, 'бор');

    await press('Clear search');

    expect(listDinnerLabels()).toHaveLength(3);
  });

  test('adds a name that has no exact match, and clears the field', async () => {
    await renderMenu();
    await enterText(SEARCH_LABEL, ' Fish  tacos ');

    await press('Add “Fish tacos”');

    expectText('Fish tacos · Never');
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  test('does not offer to add an exact match', async () => {
    await renderMenu();

    await enterText(SEARCH_LABEL, 'борщ');

    expect(listDinnerLabels()).toEqual(['Борщ, 1 day']);
    expectNoText(/^Add “/);
  });

  test('offers to unarchive an archived match', async () => {
    await renderMenu();
    await enterText(SEARCH_LABEL, 'stew');

    await press('Unarchive “Stew”');

    expect(listDinnerLabels()).toContain('Stew, 40 days, Due');
  });

  test('explains why an overlong name cannot be added', async () => {
    await renderMenu();

    await enterText(SEARCH_LABEL, 'a'.repeat(61));

    expectText('That name is too long to add');
    expectNoText(/^Add “/);
  });

  test('"+" carries the text into the editor', async () => {
    await renderMenu();
    await enterText(SEARCH_LABEL, 'Ramen');

    await press('Add a dinner');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ramen');
  });
});

describe('row actions', () => {
  test('"Had today" resets the dinner’s days', async () => {
    await renderMenu();

    await performAccessibilityAction(/^Chili, /, 'Had today');

    expectText('Chili · 0 days');
  });

  test('"Had today" asks before it replaces tonight’s log', async () => {
    await renderMenu({ logs: [buildLog('out', TODAY)] });

    await performAccessibilityAction(/^Chili, /, 'Had today');

    expectText(
      '“Eating out” is already logged for tonight. Log “Chili” instead?',
    );
  });

  test('"Had today" says so when the dinner is already logged', async () => {
    await renderMenu({ logs: [buildLog('Chili', TODAY)] });

    await performAccessibilityAction(/^Chili, /, 'Had today');

    expectText('“Chili” is already logged for tonight');
  });

  test('Delete keeps the dinner when it is cancelled', async () => {
    await renderMenu();

    await performAccessibilityAction(/^Chili, /, 'Delete');
    await press('Cancel');

    expectText('Chili · 20 days');
  });

  test('Delete removes the dinner, and Undo restores it with its days', async () => {
    await renderMenu();

    await performAccessibilityAction(/^Chili, /, 'Delete');
    await press('Delete');
    expectNoText('Chili · 20 days');

    await press('Undo');
    expectText('Chili · 20 days');
  });

  test('Delete opens the dinner’s planned night and keeps its log', async () => {
    await renderMenu({
      logs: [buildLog('Chili', TODAY)],
      plans: buildPlans('— Chili'),
    });

    await performAccessibilityAction(/^Chili, /, 'Delete');
    await press('Delete');
    await openTab('Week');

    expect(getWeekText()).toMatch(/^Deleted dinner, Open, /);
  });
});
