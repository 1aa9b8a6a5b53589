import { relaunchApp, renderApp } from '../renderApp';
import { buildMenuRows, buildPlans } from '../rotationBuilders';
import { expectText, expectTonightCard } from '../screenQueries';
import { openTab, press } from '../userEvents';

const MENU = buildMenuRows(
  { Chili: 20, Soup: null, Tacos: 3, Pizza: 4 },
  { Tacos: { effort: 'quick' }, Pizza: { fixedWeekday: 5 } },
);

test('a leftovers plan and a fixed night reach the snapshot', async () => {
  const { getWidgetSnapshot } = await renderApp(MENU);

  await press('Wednesday, Open');
  await press('Leftovers');
  await openTab('Week');
  await press('Draft my week');

  const [, wednesday, , friday] = getWidgetSnapshot().week;
  expect([wednesday.summary, friday.summary]).toEqual(['Leftovers', 'Pizza']);
});

test('on each of the seven days with the app closed, the snapshot’s row equals what Tonight shows', async () => {
  const { services, getWidgetSnapshot } = await renderApp({
    ...MENU,
    plans: buildPlans('Tacos Chili leftovers — out'),
    settings: { busyWeekdays: [0] },
  });
  await press('We had this tonight');
  const { week } = getWidgetSnapshot();
  expect(
    week.map(({ display }) => `${display.title}: ${display.detail}`),
  ).toEqual([
    'Tacos: Had tonight',
    'Chili: 21 days',
    'Leftovers: Planned',
    'Pizza: 7 days',
    'Eating out: Planned',
    'Tacos: 5 days',
    'Soup: Never',
  ]);

  for (const { date, display } of week) {
    await relaunchApp(services, `${date}T18:30:00Z`);

    expectTonightCard(display.title);
    expectText(display.detail);
  }
});

test('a failed snapshot write does not disturb logging', async () => {
  const { services } = await renderApp(MENU);
  services.widgets.writeSnapshot.mockRejectedValue(
    new Error('writeSnapshot failed'),
  );

  await press('We had this tonight');

  expectText('Soup logged for tonight');
});
