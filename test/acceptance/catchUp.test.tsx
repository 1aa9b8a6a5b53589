import { screen } from '@testing-library/react-native';
import { buildDinner, buildPlan, getDate } from '../builders';
import { relaunchApp, renderApp } from '../renderApp';
import { expectNoText, expectText, listLabels } from '../screenQueries';
import { openTab, press } from '../userEvents';

const DINNERS = [buildDinner('Chili'), buildDinner('Tacos')];
const ROW_TEXT = /^\w[\w ]* · \w+day$/;

/** Plans Tacos for each of the `nightCount` nights before today. */
function buildUnconfirmedRows(nightCount) {
  return {
    dinners: DINNERS,
    plans: Array.from({ length: nightCount }, (_, index) =>
      buildPlan('Tacos', getDate(-1 - index)),
    ),
  };
}

test('Confirm logs the dinner on the row’s date and hides the card', async () => {
  const { readDatabase } = await renderApp(buildUnconfirmedRows(1));

  await press('Confirm Tacos, Yesterday');

  expect(readDatabase().logs).toMatchObject([
    { date: getDate(-1), dinnerId: 'Tacos' },
  ]);
  expectNoText('Did you have this?');
});

test('"Skip all" skips every waiting night and logs nothing', async () => {
  const { readDatabase } = await renderApp(buildUnconfirmedRows(3));

  await press('Skip all');

  expect(readDatabase()).toMatchObject({
    logs: [],
    plans: Array(3).fill({ status: 'skipped' }),
  });
});

test('tonight’s suggestion is tagged while catch-up asks about it', async () => {
  await renderApp({
    dinners: DINNERS,
    plans: [buildPlan('Chili', getDate(-1))],
  });

  expectText('Planned yesterday');
});

test.each([
  ['out', 'Eating out'],
  ['leftovers', 'Leftovers'],
])('Confirm logs a plan of the kind %s as that kind', async (kind, title) => {
  const { readDatabase } = await renderApp({
    dinners: DINNERS,
    plans: [buildPlan(kind, getDate(-1))],
  });

  await press(`Confirm ${title}, Yesterday`);

  expect(readDatabase().logs).toMatchObject([{ date: getDate(-1), kind }]);
});

test.each([
  [/^Chili, /, { dinnerId: 'Chili' }],
  ['Leftovers', { kind: 'leftovers' }],
])(
  'on 15 January, Change to %s logs on 12 January',
  async (choice, expectedLog) => {
    const { readDatabase } = await renderApp({
      now: '2027-01-15T18:00:00Z',
      dinners: DINNERS,
      plans: [buildPlan('Tacos', '2027-01-12')],
    });

    await press('Change Tacos, Tuesday');
    await press(choice);

    expect(readDatabase().logs).toMatchObject([
      { date: '2027-01-12', ...expectedLog },
    ]);
    expectNoText('Did you have this?');
  },
);

test('Undo brings a skipped row back', async () => {
  await renderApp(buildUnconfirmedRows(1));
  await press('Skip Tacos, Yesterday');

  await press('Undo');

  expectText('Tacos · Yesterday');
});

test('one row has no "Confirm all"', async () => {
  await renderApp(buildUnconfirmedRows(1));

  expectText('Did you have this?');
  expectNoText('Confirm all');
});

test('"Confirm all" includes the collapsed rows', async () => {
  const { readDatabase } = await renderApp(buildUnconfirmedRows(3));

  await press('Confirm all');

  expect(readDatabase().logs).toHaveLength(3);
  expectNoText('Did you have these?');
});

test('the card shows two rows until it is expanded', async () => {
  await renderApp(buildUnconfirmedRows(4));
  expect(screen.getAllByText(ROW_TEXT)).toHaveLength(2);

  await press('Show 2 more');

  expect(screen.getAllByText(ROW_TEXT)).toHaveLength(4);
});

test('a plan older than seven days is not listed', async () => {
  await renderApp({
    dinners: DINNERS,
    plans: [buildPlan('Chili', getDate(-8)), buildPlan('Tacos', getDate(-7))],
  });

  expect(listLabels(/^Skip /)).toEqual(['Skip Tacos, Tue 5 Jan']);
});

test('a drafted fixed night waits in the card once it has passed', async () => {
  const { services } = await renderApp({
    dinners: [buildDinner('Pizza', { fixedWeekday: 5 })],
  });
  await openTab('Week');
  await press('Draft my week');

  await relaunchApp(services, '2027-01-17T18:00:00Z');

  expect(listLabels(/^Confirm /)).toEqual(['Confirm Pizza, Friday']);
});
