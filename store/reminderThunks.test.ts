import { launchStore } from '../test/testStore';
import { refreshDeviceState } from './lifecycleThunks';
import { syncReminder, updateReminder } from './reminderThunks';

const REMINDER_ON = { settings: { reminderOn: true } };
const TURNED_OFF_WITH_HINT = {
  household: { settings: { reminderOn: false, notificationId: null } },
  status: { isReminderBlocked: true },
};

function listScheduled(services) {
  return [...services.reminders.scheduled.values()];
}

async function enterForeground(store) {
  store.dispatch(refreshDeviceState());
  await jest.advanceTimersByTimeAsync(0);
}

test('turning the reminder on schedules it and stores its id', async () => {
  const { store, services, readDatabase } = await launchStore();

  await store.dispatch(updateReminder({ reminderOn: true }));

  expect([...services.reminders.scheduled]).toEqual([
    [readDatabase().settings.notificationId, { weekday: 0, time: '17:00' }],
  ]);
});

test('turning the reminder off cancels it', async () => {
  const { store, services, readDatabase } = await launchStore(REMINDER_ON);

  await store.dispatch(updateReminder({ reminderOn: false }));

  expect(listScheduled(services)).toEqual([]);
  expect(readDatabase().settings.notificationId).toBeNull();
});

test.each([
  [{ reminderWeekday: 5 }, { weekday: 5, time: '17:00' }],
  [{ reminderTime: '08:30' }, { weekday: 0, time: '08:30' }],
])('changing %j replaces the notification', async (settings, expected) => {
  const { store, services } = await launchStore(REMINDER_ON);

  await store.dispatch(updateReminder(settings));

  expect(listScheduled(services)).toEqual([expected]);
});

test('launch does not ask for permission while the reminder is off', async () => {
  const { services } = await launchStore({
    configureServices: ({ reminders }) => jest.spyOn(reminders, 'permission'),
  });

  expect(services.reminders.permission).not.toHaveBeenCalled();
});

test('denied permission turns the reminder off without scheduling', async () => {
  const { store, services } = await launchStore();
  services.reminders.permissionStatus = 'denied';
  const schedule = jest.spyOn(services.reminders, 'schedule');

  await store.dispatch(updateReminder({ reminderOn: true }));

  expect(schedule).not.toHaveBeenCalled();
  expect(store.getState()).toMatchObject(TURNED_OFF_WITH_HINT);
});

test('a failed schedule turns the reminder off', async () => {
  const { store, services } = await launchStore();
  services.reminders.shouldScheduleThrow = true;

  await store.dispatch(updateReminder({ reminderOn: true }));

  expect(store.getState()).toMatchObject(TURNED_OFF_WITH_HINT);
});

test('permission revoked in the background turns the reminder off on foreground', async () => {
  const { store, services } = await launchStore(REMINDER_ON);
  services.reminders.permissionStatus = 'denied';

  await enterForeground(store);

  expect(listScheduled(services)).toEqual([]);
  expect(store.getState()).toMatchObject(TURNED_OFF_WITH_HINT);
});

test('the hint is cleared once scheduling succeeds', async () => {
  const { store, services } = await launchStore();
  services.reminders.permissionStatus = 'denied';
  await store.dispatch(updateReminder({ reminderOn: true }));
  services.reminders.permissionStatus = 'granted';

  await store.dispatch(updateReminder({ reminderOn: true }));

  expect(store.getState().status.isReminderBlocked).toBe(false);
});

test.each([
  [
    'one notification with the last values',
    [{ reminderOn: true }, { reminderWeekday: 3 }, { reminderTime: '09:00' }],
    [{ weekday: 3, time: '09:00' }],
  ],
  [
    'no notification when the last turns it off',
    [{ reminderOn: true }, { reminderWeekday: 3 }, { reminderOn: false }],
    [],
  ],
])('rapid changes leave %s', async (_title, changes, expected) => {
  const { store, services } = await launchStore();

  await Promise.all(
    changes.map(settings => store.dispatch(updateReminder(settings))),
  );

  expect(listScheduled(services)).toEqual(expected);
});

test('turning the reminder off during the permission prompt leaves no notification', async () => {
  const { store, services } = await launchStore();
  jest
    .spyOn(services.reminders, 'permission')
    .mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 1000, 'granted')),
    );
  store.dispatch(updateReminder({ reminderOn: true }));
  await jest.advanceTimersByTimeAsync(500);

  store.dispatch(updateReminder({ reminderOn: false }));
  await jest.advanceTimersByTimeAsync(500);

  expect(listScheduled(services)).toEqual([]);
});

describe('a failed cancel', () => {
  async function changeWeekdayWithFailingCancel() {
    const environment = await launchStore(REMINDER_ON);
    jest
      .spyOn(environment.services.reminders, 'cancel')
      .mockRejectedValueOnce(new Error('Service unavailable'));
    await environment.store.dispatch(updateReminder({ reminderWeekday: 5 }));
    return environment;
  }

  test('shows an error and schedules no second notification', async () => {
    const { store, services } = await changeWeekdayWithFailingCancel();

    expect(store.getState().toast.content.isError).toBe(true);
    expect(listScheduled(services)).toMatchObject([{ weekday: 0 }]);
  });

  test('is retried on foreground', async () => {
    const { store, services } = await changeWeekdayWithFailingCancel();

    await enterForeground(store);

    expect(listScheduled(services)).toMatchObject([{ weekday: 5 }]);
  });
});

test('a notification whose id cannot be stored is cancelled', async () => {
  const { store, services, database } = await launchStore();
  const update = store.dispatch(updateReminder({ reminderOn: true }));
  database.execute('PRAGMA query_only = ON');

  await update;

  expect(listScheduled(services)).toEqual([]);
});

test('rescheduling under the same id needs no database write', async () => {
  const { store, services, database } = await launchStore();
  const schedule = jest
    .spyOn(services.reminders, 'schedule')
    .mockResolvedValue('weekly-reminder');
  await store.dispatch(updateReminder({ reminderOn: true }));
  database.execute('PRAGMA query_only = ON');

  await store.dispatch(syncReminder());

  expect(schedule).toHaveBeenCalledTimes(2);
  expect(store.getState().toast.content).toBeNull();
});
