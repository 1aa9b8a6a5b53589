// Must be first: it installs the `crypto.getRandomValues` that uuid calls.
import 'react-native-get-random-values';
import './global.css';

import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { backupFiles } from './services/backupFiles';
import { createBilling, createPurchaseSubscriber } from './services/billing';
import { createClock } from './services/clock';
import { createDatabaseOpener } from './services/database';
import { createDeepLinks } from './services/deepLinks';
import { hideSplashScreen } from './services/hideSplashScreen';
import { openSystemSettings } from './services/openSystemSettings';
import { openUrl } from './services/openUrl';
import { createReminderScheduler } from './services/reminderScheduler';
import { shareText } from './services/shareText';
import TimePicker from './services/TimePicker';
import { createWidgetBridge } from './services/widgetBridge';
import NativeBilling from './specs/NativeBilling';
import NativeDeviceTime from './specs/NativeDeviceTime';
import NativeWidgetBridge from './specs/NativeWidgetBridge';

const clock = createClock(NativeDeviceTime);

/** @type {import('./services/types').AppServices} */
const services = {
  openDatabase: createDatabaseOpener(),
  clock,
  reminders: createReminderScheduler(clock),
  billing: createBilling(NativeBilling, clock),
  subscribeToPurchases: createPurchaseSubscriber(NativeBilling),
  widgets: createWidgetBridge(NativeWidgetBridge),
  backupFiles,
  deepLinks: createDeepLinks(clock),
  shareText,
  openSystemSettings,
  openUrl,
  hideSplashScreen,
  TimePicker,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
