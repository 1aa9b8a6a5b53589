import { foregroundApp } from '../deviceEvents';
import { renderApp } from '../renderApp';
import { buildMenuRows } from '../rotationBuilders';
import {
  expectNoText,
  expectText,
  expectTonightCard,
  getControl,
} from '../screenQueries';
import { enterText, openTab, press } from '../userEvents';

const SWITCH_LABEL = 'Remind me to plan';
const HINT = 'The reminder couldn’t be set';

async function renderSettings(options = {}) {
  const environment = await renderApp(options);
  await openTab('Settings');
  return environment;
}

test('marking today as busy changes tonight’s pick', async () => {
  await renderSettings(
    buildMenuRows({ Chili: 20, Tacos: 3 }, { Tacos: { effort: 'quick' } }),
  );

  await press('Tuesday', 'checkbox');
  expect(getControl('Tuesday', 'checkbox')).toBeChecked();

  await openTab('Tonight');
  expectTonightCard('Tacos');
});

describe('rotation mode', () => {
  test('"Favourites more often" changes tonight’s pick', async () => {
    await renderApp(
      buildMenuRows({ Chili: 20, Tacos: 14 }, { Tacos: { frequencyDays: 7 } }),
    );
    expectTonightCard('Chili');
    await openTab('Settings');

    await press('Favourites more often', 'radio');
    await openTab('Tonight');

    expectTonightCard('Tacos');
  });

  test('Undo returns to "Everyone gets a turn"', async () => {
    await renderSettings();
    await press('Favourites more often', 'radio');

    await press('Undo');

    expect(getControl('Everyone gets a turn', 'radio')).toBeChecked();
  });
});

describe('the weekly reminder', () => {
  const REMINDER_ON = { settings: { reminderOn: true } };

  test('is scheduled when it is turned on, and cancelled when it is turned off', async () => {
    const { services } = await renderSettings();

    await press(SWITCH_LABEL, 'switch');
    expect(services.reminders.scheduled.size).toBe(1);

    await press(SWITCH_LABEL, 'switch');
    expect(services.reminders.scheduled.size).toBe(0);
  });

  test('is rescheduled for a new day and time', async () => {
    const { services } = await renderSettings(REMINDER_ON);

    await press('When, Sunday, 17:00');
    await press('Saturday', 'radio');
    await enterText('Time', '09:30');
    await press('Done');

    expectText('Saturday, 09:30');
    expect([...services.reminders.scheduled.values()]).toEqual([
      { weekday: 6, time: '09:30' },
    ]);
  });

  test('shows its time in the phone’s 12-hour format', async () => {
    await renderSettings({
      configureServices: ({ clock }) => {
        clock.uses24HourFormat = false;
      },
    });

    expectText('Sunday, 5:00 PM');
  });

  test('turns off with the hint when scheduling fails', async () => {
    const { services } = await renderSettings();
    services.reminders.shouldScheduleThrow = true;

    await press(SWITCH_LABEL, 'switch');

    expect(getControl(SWITCH_LABEL, 'switch')).not.toBeChecked();
    expectText(HINT);
  });

  test('turns off with the hint when permission was revoked in the background', async () => {
    const { services } = await renderSettings(REMINDER_ON);
    services.reminders.permissionStatus = 'denied';

    await foregroundApp();

    expect(getControl(SWITCH_LABEL, 'switch')).not.toBeChecked();
    expectText(HINT);
  });

  describe('after a denial', () => {
    async function renderDeniedReminder() {
      const { services } = await renderSettings();
      services.reminders.permissionStatus = 'denied';
      await press(SWITCH_LABEL, 'switch');
      return services;
    }

    test('the hint opens the system settings', async () => {
      const services = await renderDeniedReminder();

      await press('Open phone settings');

      expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
    });

    test('it turns on without the hint once permission is granted', async () => {
      const services = await renderDeniedReminder();
      services.reminders.permissionStatus = 'granted';

      await press(SWITCH_LABEL, 'switch');

      expect(getControl(SWITCH_LABEL, 'switch')).toBeChecked();
      expectNoText(HINT);
    });
  });
});
