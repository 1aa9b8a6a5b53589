import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

/** Opens the app's notification settings. On iOS they are a row of the app's page. */
export function openSystemSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}
