import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { getNextWeeklyInstant } from '../domain/localTime';
import { lightColors } from '../theme/colors';
import type { Clock, ReminderScheduler } from './types';

const CHANNEL: AndroidChannel = {
  id: 'weekly-reminder',
  name: 'Weekly reminder',
  sound: 'default',
};

/** The id is fixed, so that scheduling replaces any earlier trigger. */
const NOTIFICATION: Notification = {
  id: 'weekly-reminder',
  title: 'Time to plan the week',
  body: 'Pick the next seven dinners, or let Dinnerwheel draft them.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: lightColors.primary,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
};

/**
 * Android reports `DENIED` before the first prompt too. The channel tells the
 * two apart, because it exists only once permission has been granted.
 */
async function canPrompt(status: AuthorizationStatus): Promise<boolean> {
  return (
    status === AuthorizationStatus.NOT_DETERMINED ||
    (status === AuthorizationStatus.DENIED &&
      !(await notifee.isChannelCreated(CHANNEL.id)))
  );
}

/**
 * Requests permission only when it is unanswered. On Android a request pauses
 * the activity, and the foreground event that follows calls this again.
 */
async function resolveAuthorizationStatus(): Promise<AuthorizationStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (!(await canPrompt(authorizationStatus))) {
    return authorizationStatus;
  }
  const settings = await notifee.requestPermission({ badge: false });
  return settings.authorizationStatus;
}

export function createReminderScheduler(clock: Clock): ReminderScheduler {
  return {
    async schedule(weekday, time) {
      await notifee.createChannel(CHANNEL);
      return notifee.createTriggerNotification(NOTIFICATION, {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextWeeklyInstant(clock.getNow(), weekday, time, clock),
        repeatFrequency: RepeatFrequency.WEEKLY,
        // The default type is exact, and schedules nothing without its permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    async cancel(id) {
      // Leaves a displayed reminder in place, since every foreground reschedules.
      await notifee.cancelTriggerNotification(id);
      // Android resolves before deleting the stored trigger. This read waits for
      // Notifee's database to open, so the deletion runs before the next insert.
      await notifee.getTriggerNotificationIds();
    },

    async permission() {
      const status = await resolveAuthorizationStatus();
      const isAuthorized =
        status === AuthorizationStatus.AUTHORIZED ||
        status === AuthorizationStatus.PROVISIONAL;
      return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id))
        ? 'granted'
        : 'denied';
    },
  };
}
