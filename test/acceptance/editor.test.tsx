import { screen } from '@testing-library/react-native';
import { buildDinner, buildLog, getDate } from '../builders';
import { renderApp } from '../renderApp';
import { buildPlans } from '../rotationBuilders';
import {
  expectNoText,
  expectSelectedTab,
  expectText,
  listDinnerLabels,
  listLabels,
} from '../screenQueries';
import { enterText, openEditor, press } from '../userEvents';

const DINNERS = [buildDinner('Chili'), buildDinner('Stew', { archived: true })];

async function renderEditor(dinnerName?: string, options = {}) {
  const environment = await renderApp({ dinners: DINNERS, ...options });
  await openEditor(dinnerName);
  return environment;
}

test('every field of an existing dinner is saved', async () => {
  const { readDatabase } = await renderEditor('Chili');

  await enterText('Name', 'CHILI');
  await press('Quick', 'radio');
  await press('Monthly', 'radio');
  await enterText('Notes', 'Extra cumin');
  await press('Fixed night');
  await press('Every Friday', 'radio');
  await press('Save');

  expectSelectedTab('Menu');
  expect(readDatabase().dinners).toContainEqual(
    expect.objectContaining({
      id: 'Chili',
      name: 'CHILI',
      effort: 'quick',
      frequencyDays: 30,
      notes: 'Extra cumin',
      fixedWeekday: 5,
    }),
  );
});

test('"Last had" sets a new dinner’s days', async () => {
  await renderEditor();
  await enterText('Name', 'Ramen');

  await press('Last had');
  await press('About a month', 'radio');
  await press('Save');

  expectText('Ramen · 30 days');
});

test('a fixed night names the dinner that it would replace', async () => {
  await renderEditor('Chili', {
    dinners: [...DINNERS, buildDinner('Pizza', { fixedWeekday: 5 })],
  });

  await press('Fixed night');
  await press('Every Friday', 'radio');

  expectText('Replaces Pizza');
});

describe('validation', () => {
  test.each([
    ['a blank name', '  ', 'Give this dinner a name.'],
    [
      'an overlong name',
      'a'.repeat(61),
      /up to 60 characters. This one has 61/,
    ],
    ['a duplicate name', 'chili', '“Chili” is already on your menu.'],
  ])('%s shows an error and stays in the field', async (_, name, message) => {
    const { readDatabase } = await renderEditor();
    await enterText('Name', name);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Name').props.value).toBe(name);
    expect(readDatabase().dinners).toHaveLength(DINNERS.length);
  });

  test('overlong notes show an error and stay in the field', async () => {
    const notes = 'a'.repeat(201);
    await renderEditor('Chili');
    await enterText('Notes', notes);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Notes can have up to 200 characters.',
    );
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  });

  test('the error clears once the name is valid', async () => {
    await renderEditor();
    await press('Save');

    await enterText('Name', 'Ramen');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('the name of an archived dinner offers to unarchive it', async () => {
    await renderEditor();
    await enterText('Name', 'stew');
    await press('Save');
    expectText('“Stew” is already in your archive.');

    await press('Unarchive it');

    expect(listDinnerLabels()).toContain('Stew, Never, Due');
  });
});

describe('Back', () => {
  test('leaves an unchanged form without asking', async () => {
    await renderEditor('Chili');

    await press('Back');

    expectSelectedTab('Menu');
  });

  test('then "Keep editing" keeps the typed text', async () => {
    await renderEditor('Chili');
    await enterText('Notes', 'Extra cumin');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Extra cumin');
  });

  test('then Discard leaves without saving', async () => {
    await renderEditor('Chili');
    await enterText('Name', 'Ramen');

    await press('Back');
    await press('Discard');

    expect(listDinnerLabels()).toEqual(['Chili, Never, Due']);
  });
});

test('archiving says that planned nights open, then moves the dinner to the archive', async () => {
  await renderEditor('Chili', { plans: buildPlans('Chili — Chili') });

  await press('Archived', 'switch');
  expectText('Saving opens its 2 planned nights');

  await press('Save');
  expectText('Archived (2)');
});

test('deleting leaves the editor without asking about unsaved changes', async () => {
  await renderEditor('Chili');
  await enterText('Notes', 'Extra cumin');

  await press('Delete dinner');
  await press('Delete');

  expectSelectedTab('Menu');
  expect(listDinnerLabels()).toEqual([]);
});

describe('history', () => {
  const LOGS = [
    buildLog('Chili', getDate(-20), { approximate: true }),
    buildLog('Chili', getDate(-2)),
  ];

  test('lists the newest log first and marks an approximate date', async () => {
    await renderEditor('Chili', { logs: LOGS });

    expect(listLabels(/^Delete .*\d/)).toEqual([
      'Delete Sun 10 Jan',
      'Delete Around 23 Dec 2026',
    ]);
  });

  test('deleting the newer log recomputes the days', async () => {
    await renderEditor('Chili', { logs: LOGS });

    await press('Delete Sun 10 Jan');
    await press('Back');

    expectText('Chili · 20 days');
  });

  test('"Show earlier" reveals the logs after the fifth', async () => {
    await renderEditor('Chili', {
      logs: [1, 2, 3, 4, 5, 6].map(dayCount =>
        buildLog('Chili', getDate(-dayCount)),
      ),
    });
    expectNoText('Wed 6 Jan');

    await press('Show earlier');

    expectText('Wed 6 Jan');
  });

  test('"Add a date" logs the chosen night', async () => {
    await renderEditor('Chili');

    await press('Add a date');
    await press('Friday 8 January, nothing logged');

    expectText('Fri 8 Jan');
  });

  test('"Add a date" asks before it replaces another meal', async () => {
    await renderEditor('Chili', { logs: [buildLog('out', '2027-01-08')] });

    await press('Add a date');
    await press('Friday 8 January, Eating out');

    expectText('Replace what you had?');
  });
});

test('opening the editor withdraws an undo that would change its dinner', async () => {
  await renderApp();
  await openEditor();
  await enterText('Name', 'Chili');
  await press('Save');

  await openEditor('Chili');

  expectNoText('Undo');
});
