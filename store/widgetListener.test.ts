import { TODAY, buildMeal, getDate } from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import { launchStore } from '../test/testStore';
import { purchasePro } from './billingThunks';
import { undoLastChange } from './commitChange';
import { refreshDeviceState, refreshToday } from './lifecycleThunks';
import { logMeal } from './logThunks';
import { clearPlan } from './planThunks';
import { selectTonight } from './selectors';
import { toastShown } from './toastSlice';

const HOUSEHOLD = {
  ...buildMenuRows(
    { A: 20, B: 10, Quick: 5, Fixed: 1 },
    { Quick: { effort: 'quick' }, Fixed: { fixedWeekday: 6 } },
  ),
  plans: buildPlans('— B — out'),
  settings: { busyWeekdays: [4] },
  // Offline, the entitlement refresh writes nothing, so it triggers no snapshot.
  configureServices: services => {
    services.billing.outcome = 'offline';
  },
};

test('launch writes a snapshot', async () => {
  const { getWidgetSnapshot } = await launchStore(HOUSEHOLD);

  expect(getWidgetSnapshot()).toMatchObject({
    today: TODAY,
    tonight: { name: 'A', days: 20 },
  });
});

test('a change rewrites the snapshot', async () => {
  const { store, getWidgetSnapshot } = await launchStore(HOUSEHOLD);

  store.dispatch(logMeal(TODAY, buildMeal('B')));

  expect(getWidgetSnapshot().week[0].had).toBe('B');
});

test('undo rewrites the snapshot', async () => {
  const { store, getWidgetSnapshot } = await launchStore(HOUSEHOLD);
  store.dispatch(logMeal(TODAY, buildMeal('B')));

  store.dispatch(undoLastChange());

  expect(getWidgetSnapshot().week[0].had).toBeNull();
});

test('a new day rewrites the snapshot', async () => {
  const { store, getWidgetSnapshot } = await launchStore(HOUSEHOLD);
  jest.setSystemTime(Date.parse(getDate(1)));

  store.dispatch(refreshToday());

  expect(getWidgetSnapshot().today).toBe(getDate(1));
});

test('a purchase rewrites the snapshot', async () => {
  const { store, getWidgetSnapshot } = await launchStore();

  await store.dispatch(purchasePro('app.dinnerwheel.pro.yearly'));

  expect(getWidgetSnapshot().isPro).toBe(true);
});

test('an action that changes no data writes no snapshot', async () => {
  const { store, services } = await launchStore(HOUSEHOLD);
  services.widgets.writeSnapshot.mockClear();

  store.dispatch(toastShown({ message: 'Hello' }));

  expect(services.widgets.writeSnapshot).not.toHaveBeenCalled();
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'row %i of an old snapshot equals what Tonight shows on its date',
  async dayOffset => {
    const { store, getWidgetSnapshot } = await launchStore(HOUSEHOLD);
    const row = getWidgetSnapshot().week[dayOffset];
    jest.setSystemTime(Date.parse(getDate(dayOffset)));

    store.dispatch(refreshToday());

    const [meal] = selectTonight(store.getState()).candidates;
    expect(row.tonight?.name).toBe(meal.dinner?.name);
    expect(row).toEqual(getWidgetSnapshot().week[0]);
  },
);

describe('a failed snapshot write', () => {
  async function logWithFailingSnapshot() {
    const environment = await launchStore(HOUSEHOLD);
    const { writeSnapshot } = environment.services.widgets;
    writeSnapshot.mockRejectedValueOnce(new Error('No App Group'));
    environment.store.dispatch(logMeal(TODAY, buildMeal('A')));
    await jest.advanceTimersByTimeAsync(0);
    writeSnapshot.mockClear();
    return environment;
  }

  test('does not fail the action', async () => {
    const { store } = await logWithFailingSnapshot();

    expect(store.getState().toast.content.message).toBe('A logged for tonight');
  });

  test.each([
    ['change', clearPlan(getDate(1))],
    ['foreground', refreshDeviceState()],
  ])('is retried at the next %s', async (_title, action) => {
    const { store, getWidgetSnapshot } = await logWithFailingSnapshot();

    store.dispatch(action);

    expect(getWidgetSnapshot().week[0].had).toBe('A');
  });
});
