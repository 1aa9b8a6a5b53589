import { NativeModules, Platform } from 'react-native';
import { FakeClock } from '../test/fakeClock';

const SUNDAY = 0;

// Only Notifee's native module is replaced, so its own validation runs.
const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelTriggerNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getTriggerNotificationIds: jest.fn(async () => []),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  isChannelCreated: jest.fn(),
  isChannelBlocked: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;

const {
  AlarmType,
  AuthorizationStatus: { AUTHORIZED, DENIED, NOT_DETERMINED },
  RepeatFrequency,
} = require('@notifee/react-native');
const { createReminderScheduler } = require('./reminderScheduler');

const UNANSWERED = Platform.select({ ios: NOT_DETERMINED, android: DENIED });

let clock;
let reminders;

function setAuthorizationStatus(authorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
}

function getScheduledTrigger() {
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-10-27T12:00:00+02:00') });
  nativeModule.isChannelBlocked.mockResolvedValue(false);
  nativeModule.isChannelCreated.mockImplementation(
    async () => nativeModule.createChannel.mock.calls.length > 0,
  );
  clock = new FakeClock('Europe/Berlin');
  reminders = createReminderScheduler(clock);
});

afterEach(() => jest.useRealTimers());

describe('schedule', () => {
  test('keeps 18:00 in Berlin on the Sunday that DST ends', async () => {
    await reminders.schedule(SUNDAY, '18:00');

    expect(getScheduledTrigger().timestamp).toBe(
      Date.parse('2027-10-31T18:00:00+01:00'),
    );
  });

  test('uses the new time zone after travel', async () => {
    clock.timeZone = 'America/New_York';

    await reminders.schedule(SUNDAY, '18:00');

    expect(getScheduledTrigger().timestamp).toBe(
      Date.parse('2027-10-31T18:00:00-04:00'),
    );
  });

  test('moves a time that is exactly now to next week', async () => {
    jest.setSystemTime(new Date('2027-10-31T18:00:00+01:00'));

    await reminders.schedule(SUNDAY, '18:00');

    expect(getScheduledTrigger().timestamp).toBe(
      Date.parse('2027-11-07T18:00:00+01:00'),
    );
  });

  test('repeats weekly with an inexact alarm', async () => {
    await reminders.schedule(SUNDAY, '18:00');

    expect(getScheduledTrigger()).toMatchObject({
      repeatFrequency: RepeatFrequency.WEEKLY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('creates a reminder that opens the app', async () => {
    await reminders.schedule(SUNDAY, '18:00');

    expect(
      nativeModule.createTriggerNotification.mock.lastCall[0],
    ).toMatchObject({
      title: 'Time to plan the week',
      ...Platform.select({
        android: { android: { pressAction: { launchActivity: 'default' } } },
      }),
    });
  });

  test('always uses the same id', async () => {
    const firstId = await reminders.schedule(SUNDAY, '18:00');

    expect(await reminders.schedule(SUNDAY, '09:30')).toBe(firstId);
  });
});

test('cancel removes the trigger and not a displayed reminder', async () => {
  const triggerOnlyType = 2;
  const [expectedMethod, ...expectedArguments] = Platform.select({
    ios: ['cancelTriggerNotification', 'id'],
    android: ['cancelAllNotificationsWithIds', ['id'], triggerOnlyType, null],
  });

  await reminders.cancel('id');

  expect(nativeModule[expectedMethod]).toHaveBeenCalledWith(
    ...expectedArguments,
  );
});

test('cancel waits for Notifee’s trigger database', async () => {
  const onCancelled = jest.fn();
  nativeModule.getTriggerNotificationIds.mockReturnValueOnce(
    new Promise(() => {}),
  );

  reminders.cancel('id').then(onCancelled);
  await jest.runAllTimersAsync();

  expect(onCancelled).not.toHaveBeenCalled();
});

describe('permission', () => {
  test.each([
    ['granted', AUTHORIZED],
    ['denied', DENIED],
  ])('is %s by the first prompt', async (expected, authorizationStatus) => {
    setAuthorizationStatus(UNANSWERED);
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await reminders.permission()).toBe(expected);
  });

  test('is granted without a request when already authorized', async () => {
    setAuthorizationStatus(AUTHORIZED);

    expect(await reminders.permission()).toBe('granted');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('is denied without a request after being revoked', async () => {
    await reminders.schedule(SUNDAY, '18:00');
    setAuthorizationStatus(DENIED);

    expect(await reminders.permission()).toBe('denied');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  test('is denied by a blocked channel, which only Android has', async () => {
    setAuthorizationStatus(AUTHORIZED);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await reminders.permission()).toBe(
      Platform.select({ ios: 'granted', android: 'denied' }),
    );
  });
});
