import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { openSystemSettings } from './openSystemSettings';

jest.mock('@notifee/react-native', () => ({
  openNotificationSettings: jest.fn(),
}));

test('opens the platform’s settings page for notifications', async () => {
  const expectedFunction = Platform.select({
    ios: Linking.openSettings,
    android: notifee.openNotificationSettings,
  });

  await openSystemSettings();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
