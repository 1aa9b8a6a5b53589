import {
  TODAY,
  buildLog,
  buildMeal,
  buildPlan,
  getDate,
} from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import { launchStore } from '../test/testStore';
import { BLANK_DINNER_FORM } from '../domain/dinnerForm';
import { refreshEntitlement } from './billingThunks';
import { undoLastChange } from './commitChange';
import {
  addDinnerByName,
  addDinners,
  deleteDinner,
  updateDinner,
} from './dinnerThunks';
import {
  confirmCatchUpNights,
  deleteLog,
  logMeal,
  skipPlan,
} from './logThunks';
import {
  clearPlan,
  draftWeek,
  movePlan,
  planMeal,
  planNewIdea,
  pushPlanBack,
} from './planThunks';
import { setRotationMode, toggleBusyWeekday } from './settingsThunks';
import { toastDismissed } from './toastSlice';

const LOG = buildLog('B', getDate(-5));
const HOUSEHOLD = {
  dinners: buildMenuRows({ A: null, B: null, C: null }).dinners,
  logs: [LOG],
  plans: [
    buildPlan('C', getDate(-2)),
    buildPlan('out', getDate(-1)),
    ...buildPlans('A B'),
  ],
  cycleServed: ['A', 'B', 'C'],
  // No dinner is quick, so a draft leaves Monday open.
  settings: { busyWeekdays: [1] },
};
const FORM = { ...BLANK_DINNER_FORM, name: 'D' };
const TYPED_NAME = { kind: 'typedName', name: 'D' };

const IDEMPOTENT_ACTIONS = [
  ['A logged for tonight', logMeal(TODAY, buildMeal('A'))],
  ['D logged for yesterday', logMeal(getDate(-1), TYPED_NAME)],
  ['Removed from your history', deleteLog(LOG)],
  ['Confirmed 2 nights', confirmCatchUpNights()],
  ['Skipped Sunday', skipPlan(getDate(-2))],
  ['Leftovers planned for tonight', planMeal(TODAY, { kind: 'leftovers' })],
  ['D planned for Thursday', planMeal(getDate(2), TYPED_NAME)],
  ['Tonight is open again', clearPlan(TODAY)],
  ['Planned 4 nights', draftWeek(TODAY)],
  ['Moved to Friday', movePlan(TODAY, getDate(3))],
  ['Pushed back a day', pushPlanBack(TODAY)],
  ['D added to your menu', addDinnerByName('D')],
  [
    '2 dinners added to your menu',
    addDinners([FORM, { ...FORM, name: 'E', lastHadDays: 14 }]),
  ],
  ['D saved', updateDinner('A', FORM)],
  ['D archived', updateDinner('A', { ...FORM, archived: true })],
  ['B deleted', deleteDinner('B')],
  ['Rotation changed', setRotationMode('favourites')],
];

const UNDOABLE_ACTIONS = [
  ...IDEMPOTENT_ACTIONS,
  ['Swapped with Wednesday', movePlan(TODAY, getDate(1))],
  [
    'C planned for tonight',
    planNewIdea({ date: TODAY, weekStart: TODAY, seenDinnerIds: [] }),
  ],
];

/** Makes every transaction fail after its statements have run. */
function failCommits(database) {
  const { execute } = database;
  return jest
    .spyOn(database, 'execute')
    .mockImplementation((sql, parameters) => {
      if (sql === 'COMMIT') {
        throw new Error('SQLITE_FULL');
      }
      return execute.call(database, sql, parameters);
    });
}

describe.each(UNDOABLE_ACTIONS)('the write "%s"', (message, action) => {
  test('reaches the database and the store, and shows its toast', async () => {
    const { store, readDatabase } = await launchStore(HOUSEHOLD);
    const previousHousehold = readDatabase();

    store.dispatch(action);

    expect(readDatabase()).not.toEqual(previousHousehold);
    expect(store.getState().household).toEqual(readDatabase());
    expect(store.getState().toast.content.message).toBe(message);
  });

  test('is undone exactly', async () => {
    const { store, readDatabase } = await launchStore(HOUSEHOLD);
    const previousHousehold = readDatabase();
    store.dispatch(action);

    store.dispatch(undoLastChange());

    expect(readDatabase()).toEqual(previousHousehold);
    expect(store.getState().household).toEqual(previousHousehold);
  });

  test('shows an error and changes nothing when it fails', async () => {
    const { store, database, readDatabase } = await launchStore(HOUSEHOLD);
    const previousHousehold = readDatabase();
    failCommits(database);

    store.dispatch(action);

    expect(readDatabase()).toEqual(previousHousehold);
    expect(store.getState().household).toEqual(previousHousehold);
    expect(store.getState().toast.content).toMatchObject({
      message: 'Couldn’t save that',
      isError: true,
    });
  });
});

test.each(IDEMPOTENT_ACTIONS)(
  'a double tap on "%s" writes once and keeps its undo',
  async (_message, action) => {
    const { store } = await launchStore(HOUSEHOLD);
    store.dispatch(action);
    const stateAfterFirstTap = store.getState();

    store.dispatch(action);

    expect(store.getState()).toBe(stateAfterFirstTap);
  },
);

test('a write succeeds after a failed one', async () => {
  const { store, database, readDatabase } = await launchStore(HOUSEHOLD);
  const failure = failCommits(database);
  store.dispatch(logMeal(TODAY, buildMeal('A')));
  failure.mockRestore();

  store.dispatch(logMeal(TODAY, buildMeal('A')));

  expect(readDatabase().logs).toMatchObject([LOG, { date: TODAY }]);
});

describe('undo', () => {
  async function launchWithUndo() {
    const environment = await launchStore(HOUSEHOLD);
    environment.store.dispatch(logMeal(TODAY, buildMeal('A')));
    return environment;
  }

  test.each([
    ['a later write without an undo', toggleBusyWeekday(3)],
    ['dismissing the toast', toastDismissed()],
    ['an earlier undo', undoLastChange()],
  ])('is withdrawn by %s', async (_title, action) => {
    const { store } = await launchWithUndo();
    store.dispatch(action);
    const { household } = store.getState();

    store.dispatch(undoLastChange());

    expect(store.getState().household).toBe(household);
  });

  test('reverts only the latest write', async () => {
    const { store, readDatabase } = await launchWithUndo();
    const householdAfterLog = readDatabase();
    store.dispatch(clearPlan(getDate(1)));

    store.dispatch(undoLastChange());

    expect(readDatabase()).toEqual(householdAfterLog);
  });

  test('survives an entitlement refresh and does not revert it', async () => {
    const { store, services, readDatabase } = await launchWithUndo();
    services.billing.isSubscribed = true;
    await store.dispatch(refreshEntitlement());

    store.dispatch(undoLastChange());

    expect(readDatabase()).toMatchObject({
      logs: [LOG],
      settings: { proActive: true },
    });
  });

  test('shows an error when its own write fails', async () => {
    const { store, database } = await launchWithUndo();
    failCommits(database);

    store.dispatch(undoLastChange());

    expect(store.getState().toast.content.isError).toBe(true);
  });
});
