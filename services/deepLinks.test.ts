import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { FakeClock } from '../test/fakeClock';
import { DUPLICATE_TAP_INTERVAL_MS, createDeepLinks } from './deepLinks';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const WEEK_URL = 'dinnerwheel://week';
const UPGRADE_URL = 'dinnerwheel://upgrade';
const EVENT_SOURCES = ['onForegroundEvent', 'onBackgroundEvent'];

let deepLinks;
let openedUrls;
let unsubscribe;
let initialNotification;

beforeEach(() => {
  jest.useFakeTimers();
  openedUrls = [];
  initialNotification = null;
  Linking.getInitialURL.mockResolvedValue(null);
  // Like the library, returns the initial notification once.
  notifee.getInitialNotification.mockImplementation(async () => {
    const notification = initialNotification;
    initialNotification = null;
    return notification;
  });
  deepLinks = createDeepLinks(new FakeClock());
});

afterEach(() => jest.useRealTimers());

/** Like React Navigation, subscribes at once and drops URLs until the initial one resolves. */
async function mountNavigation() {
  let isReady = false;
  const initialUrlPromise = deepLinks.getInitialUrl();
  unsubscribe = deepLinks.subscribe(url => isReady && openedUrls.push(url));
  const initialUrl = await initialUrlPromise;
  isReady = true;
  if (initialUrl) {
    openedUrls.push(initialUrl);
  }
}

function emitNotificationEvent(source, type = EventType.PRESS) {
  return notifee[source].mock.lastCall[0]({ type, detail: {} });
}

function emitUrl(url) {
  Linking.addEventListener.mock.lastCall[1]({ url });
}

function storeInitialNotification() {
  initialNotification = { notification: { id: 'weekly-reminder' } };
}

describe('cold start', () => {
  test('opens nothing after a normal launch', async () => {
    await mountNavigation();

    expect(openedUrls).toEqual([]);
  });

  test('opens the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(UPGRADE_URL);

    await mountNavigation();

    expect(openedUrls).toEqual([UPGRADE_URL]);
  });

  test('opens a URL that arrives before navigation mounts', async () => {
    emitUrl(UPGRADE_URL);

    await mountNavigation();

    expect(openedUrls).toEqual([UPGRADE_URL]);
  });

  test('opens Week for the initial notification', async () => {
    storeInitialNotification();

    await mountNavigation();

    expect(openedUrls).toEqual([WEEK_URL]);
  });

  test.each(EVENT_SOURCES)(
    'keeps a tap from %s for navigation',
    async source => {
      await emitNotificationEvent(source);
      jest.advanceTimersByTime(DUPLICATE_TAP_INTERVAL_MS * 2);

      await mountNavigation();

      expect(openedUrls).toEqual([WEEK_URL]);
    },
  );

  test('keeps a tap that arrives while the initial URL is read', async () => {
    const mounting = mountNavigation();
    emitNotificationEvent('onForegroundEvent');
    await mounting;

    expect(openedUrls).toEqual([WEEK_URL]);
  });

  test('delivers a tap to a listener that subscribes later', async () => {
    const listener = jest.fn();
    await deepLinks.getInitialUrl();
    await emitNotificationEvent('onForegroundEvent');

    deepLinks.subscribe(listener);

    expect(listener.mock.calls).toEqual([[WEEK_URL]]);
  });

  test('opens Week once when the event precedes the initial notification', async () => {
    await emitNotificationEvent('onBackgroundEvent');
    storeInitialNotification();

    await mountNavigation();

    expect(openedUrls).toEqual([WEEK_URL]);
  });

  test('opens Week once when the event follows the initial notification', async () => {
    storeInitialNotification();
    await mountNavigation();

    await emitNotificationEvent('onForegroundEvent');

    expect(openedUrls).toEqual([WEEK_URL]);
  });
});

describe('running app', () => {
  beforeEach(mountNavigation);

  test('opens every widget URL', () => {
    emitUrl(UPGRADE_URL);
    emitUrl(UPGRADE_URL);

    expect(openedUrls).toEqual([UPGRADE_URL, UPGRADE_URL]);
  });

  test.each(EVENT_SOURCES)('opens Week for a tap from %s', async source => {
    await emitNotificationEvent(source);

    expect(openedUrls).toEqual([WEEK_URL]);
  });

  test('opens Week again for a later reminder', async () => {
    await emitNotificationEvent('onBackgroundEvent');
    jest.advanceTimersByTime(DUPLICATE_TAP_INTERVAL_MS + 1);

    await emitNotificationEvent('onBackgroundEvent');

    expect(openedUrls).toEqual([WEEK_URL, WEEK_URL]);
  });

  test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async type => {
    await emitNotificationEvent('onForegroundEvent', EventType[type]);

    expect(openedUrls).toEqual([]);
  });

  test('does not replay a tap when Android recreates the activity', async () => {
    storeInitialNotification();
    await emitNotificationEvent('onBackgroundEvent');
    jest.advanceTimersByTime(DUPLICATE_TAP_INTERVAL_MS * 2);

    unsubscribe();
    await mountNavigation();

    expect(openedUrls).toEqual([WEEK_URL]);
  });

  test('stops calling a listener that has unsubscribed', () => {
    unsubscribe();

    emitUrl(UPGRADE_URL);

    expect(openedUrls).toEqual([]);
  });
});
