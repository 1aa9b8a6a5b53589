import notifee, { EventType, type Event } from '@notifee/react-native';
import { Linking } from 'react-native';
import { DEEP_LINK_PATHS, DEEP_LINK_PREFIX } from '../domain/deepLinks';
import type { Clock, DeepLinks } from './types';

const REMINDER_URL = DEEP_LINK_PREFIX + DEEP_LINK_PATHS.week;

/**
 * Notifee reports a tap that launches the app as an event, as the initial
 * notification, or as both in either order. Reports this close are one tap.
 */
export const DUPLICATE_TAP_INTERVAL_MS = 10_000;

/** Call once from the entry point: Android sends background events without mounting the app. */
export function createDeepLinks(clock: Clock): DeepLinks {
  const listeners = new Set<(url: string) => void>();
  /** The latest URL that arrived before navigation could receive it. */
  let pendingUrl: string | null = null;
  let isReadingInitialUrl = false;
  let lastTapInstant = -Infinity;

  function deliverPendingUrl(): void {
    const url = pendingUrl;
    if (url !== null && listeners.size > 0 && !isReadingInitialUrl) {
      pendingUrl = null;
      listeners.forEach(listener => listener(url));
    }
  }

  function receiveUrl(url: string): void {
    pendingUrl = url;
    deliverPendingUrl();
  }

  function receiveReminderTap(): void {
    const now = clock.getNow();
    if (Math.abs(now - lastTapInstant) > DUPLICATE_TAP_INTERVAL_MS) {
      lastTapInstant = now;
      receiveUrl(REMINDER_URL);
    }
  }

  async function handleNotificationEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      receiveReminderTap();
      // Android keeps each tap until it is read, and would replay it to the next activity.
      await notifee.getInitialNotification();
    }
  }

  Linking.addEventListener('url', ({ url }) => receiveUrl(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    async getInitialUrl() {
      isReadingInitialUrl = true;
      try {
        const launchUrl = await Linking.getInitialURL();
        if (await notifee.getInitialNotification()) {
          receiveReminderTap();
        }
        const url = pendingUrl ?? launchUrl;
        pendingUrl = null;
        return url;
      } finally {
        isReadingInitialUrl = false;
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      deliverPendingUrl();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
