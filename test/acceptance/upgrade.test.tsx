import { Platform } from 'react-native';
import { foregroundApp, openDeepLink } from '../deviceEvents';
import { advanceTime, renderApp } from '../renderApp';
import { expectNoText, expectText, getControl } from '../screenQueries';
import { openTab, press } from '../userEvents';

const PRO = { settings: { proActive: true } };

const STORE = Platform.select({
  ios: { name: 'the App Store', domain: 'apple.com' },
  android: { name: 'Google Play', domain: 'play.google.com' },
});

async function renderSettings(options = {}) {
  const environment = await renderApp(options);
  await openTab('Settings');
  return environment;
}

/** Opens Upgrade while the store answers with `outcome`. */
async function renderUpgrade(outcome = 'success', options = {}) {
  const environment = await renderApp(options);
  environment.services.billing.outcome = outcome;
  await openDeepLink(environment.services, 'dinnerwheel://upgrade');
  return environment;
}

describe('the offer', () => {
  test('opens from Settings with each price and period', async () => {
    await renderSettings();

    await press('Upgrade to Pro');

    expect(getControl('Yearly, $7.99 a year', 'radio')).toBeChecked();
    expect(getControl('Monthly, $0.99 a month', 'radio')).not.toBeChecked();
  });

  test('states the renewal terms of the selected product and purchases it', async () => {
    const { services } = await renderUpgrade();
    const purchase = jest.spyOn(services.billing, 'purchase');

    await press(/^Monthly, /, 'radio');
    expectText(
      new RegExp(`^Renews every month until you cancel in ${STORE.name}`),
    );

    await press('Subscribe');
    expect(purchase.mock.calls).toEqual([['app.dinnerwheel.pro.monthly']]);
  });

  test('cannot be purchased while the prices load', async () => {
    await renderUpgrade('timeout');

    expectText('Getting prices…');
    expect(getControl('Subscribe')).toBeDisabled();
  });

  test('loads on Retry after the store was unavailable', async () => {
    const { services } = await renderUpgrade('offline');
    expectText('The store isn’t available');
    services.billing.outcome = 'success';

    await press('Retry');

    expectText('$7.99 / year');
  });

  test('links to the store’s terms', async () => {
    const { services } = await renderUpgrade();

    await press('Terms');

    expect(services.openUrl.mock.lastCall[0]).toContain(STORE.domain);
  });

  test('links to the privacy page', async () => {
    await renderUpgrade();

    await press('Privacy');

    expectText('Your dinners stay on this phone');
  });
});

describe('a purchase', () => {
  test('that succeeds explains how to add a widget', async () => {
    await renderUpgrade();

    await press('Subscribe');

    expectText('Welcome to Pro');
    expectText('How to add a widget');
  });

  test('in progress blocks a second purchase and a restore', async () => {
    const { services } = await renderUpgrade();
    const purchase = jest
      .spyOn(services.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));

    await press('Subscribe');
    await press('Waiting for the store…');

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(getControl('Restore purchases')).toBeDisabled();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['offline', 'Couldn’t reach the store'],
    ['timeout', 'The store is taking too long'],
    ['refused', 'The store couldn’t do that'],
  ])(
    'with the outcome %s says so and unlocks nothing',
    async (outcome, message) => {
      const { services, getWidgetSnapshot } = await renderUpgrade();
      services.billing.outcome = outcome;

      await press('Subscribe');
      await advanceTime(services.billing.timeoutDelayMs);

      expectText(message);
      expect(getWidgetSnapshot().isPro).toBe(false);
    },
  );

  test('that is cancelled returns to the offer without a message', async () => {
    await renderUpgrade('cancelled');

    await press('Subscribe');

    expect(getControl('Subscribe')).not.toBeBusy();
    expectNoText(/the store/i);
  });

  test('that is approved later unlocks Pro by itself', async () => {
    const { services, getWidgetSnapshot } = await renderUpgrade('pending');
    await press('Subscribe');

    services.billing.setSubscribedExternally(true);
    await advanceTime();

    expectText('Welcome to Pro');
    expect(getWidgetSnapshot().isPro).toBe(true);
  });
});

describe('"Restore purchases"', () => {
  test.each([
    [true, 'Welcome to Pro'],
    [false, 'Nothing to restore'],
  ])(
    'on Upgrade, with isSubscribed %s, shows "%s"',
    async (isSubscribed, message) => {
      const { services } = await renderUpgrade();
      services.billing.isSubscribed = isSubscribed;

      await press('Restore purchases');

      expectText(message);
    },
  );

  test.each([
    [{ isSubscribed: true }, 'Pro restored'],
    [{ isSubscribed: false }, 'Nothing to restore'],
    [{ outcome: 'offline' }, 'Couldn’t reach the store'],
  ])('on Settings, with %j, shows "%s"', async (billingFields, message) => {
    const { services } = await renderSettings();
    Object.assign(services.billing, billingFields);

    await press('Restore purchases');

    expectText(message);
  });
});

describe('a subscriber', () => {
  test('can manage the subscription in the store', async () => {
    const { services } = await renderUpgrade('success', PRO);
    expectText('You have Pro');

    await press('Manage subscription');

    expect(services.openUrl.mock.lastCall[0]).toContain(`${STORE.domain}/`);
    expect(services.openUrl.mock.lastCall[0]).toContain('/subscriptions');
  });

  test.each([
    ['offline', 'Dinnerwheel Pro'],
    ['success', 'Upgrade to Pro'],
  ])(
    'whose subscription ended sees, on foreground with the outcome %s, "%s"',
    async (outcome, title) => {
      const { services } = await renderSettings(PRO);
      Object.assign(services.billing, { outcome, isSubscribed: false });

      await foregroundApp();

      expectText(title);
    },
  );
});
