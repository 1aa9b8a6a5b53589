import fc from 'fast-check';
import { MILLISECONDS_PER_DAY } from '../../domain/dates';
import { WEEKDAYS } from '../../domain/types';
import { undoLastChange } from '../../store/commitChange';
import { createAppStore } from '../../store/createAppStore';
import { refreshDeviceState } from '../../store/lifecycleThunks';
import { toggleBusyWeekday } from '../../store/settingsThunks';
import { launchStore } from '../testStore';
import { SEED, householdArbitrary } from './arbitraries';
import { performUserAction, userActionArbitrary } from './userActions';

const stepArbitrary = fc.oneof(
  { arbitrary: userActionArbitrary, weight: 10 },
  fc.record({ type: fc.constant('undo') }),
  fc.record({ type: fc.constant('restart') }),
  fc.record({
    type: fc.constant('toggleBusyWeekday'),
    weekday: fc.constantFrom(...WEEKDAYS),
  }),
  // A negative count is travel across the date line.
  fc.record({
    type: fc.constant('changeDay'),
    dayCount: fc.integer({ min: -1, max: 9 }),
  }),
);

async function performStep(environment, step) {
  const { store, services } = environment;
  switch (step.type) {
    case 'undo':
      store.dispatch(undoLastChange());
      break;
    case 'restart':
      environment.store = await createAppStore(services);
      break;
    case 'toggleBusyWeekday':
      store.dispatch(toggleBusyWeekday(step.weekday));
      break;
    case 'changeDay':
      jest.setSystemTime(Date.now() + step.dayCount * MILLISECONDS_PER_DAY);
      store.dispatch(refreshDeviceState());
      break;
    default:
      store.dispatch(performUserAction(step));
  }
  await jest.advanceTimersByTimeAsync(0);
}

function assertAfterEveryStep(assertEnvironment) {
  return fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (household, steps) => {
        const environment = await launchStore(household);
        for (const step of steps) {
          await performStep(environment, step);
          assertEnvironment(environment);
        }
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
}

test('the store equals a fresh load of the database', async () => {
  await assertAfterEveryStep(({ store, readDatabase }) => {
    expect(store.getState().household).toEqual(readDatabase());
  });
});

test('no action violates a database constraint', async () => {
  await assertAfterEveryStep(({ store }) => {
    expect(store.getState().toast.content?.isError).toBeUndefined();
  });
});

test('a plan is done exactly when its date has an exact log', async () => {
  await assertAfterEveryStep(({ store }) => {
    const { logs, plans } = store.getState().household;
    const loggedDates = logs
      .filter(log => !log.approximate)
      .map(log => log.date);
    expect(plans.filter(plan => plan.status === 'done')).toEqual(
      plans.filter(plan => loggedDates.includes(plan.date)),
    );
  });
});

test('undo restores the previous rows exactly', async () => {
  await fc.assert(
    fc.asyncProperty(
      householdArbitrary,
      fc.array(userActionArbitrary),
      async (household, actions) => {
        const { store, readDatabase } = await launchStore(household);
        for (const action of actions) {
          const previousRows = readDatabase();
          const previousState = store.getState();
          store.dispatch(performUserAction(action));
          if (store.getState().household !== previousState.household) {
            store.dispatch(undoLastChange());
          }

          expect(readDatabase()).toEqual(previousRows);

          // Repeated, so that the next action starts from the changed rows.
          store.dispatch(performUserAction(action));
        }
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
});
