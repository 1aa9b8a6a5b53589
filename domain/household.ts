import type { DeviceSettings, Household, Preferences } from './types';

export const DEFAULT_PREFERENCES: Preferences = {
  busyWeekdays: [],
  rotationMode: 'equal',
  reminderOn: false,
  reminderWeekday: 0,
  reminderTime: '17:00',
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  notificationId: null,
  proActive: false,
  proCheckedAt: null,
  lastExportDate: null,
};

export const EMPTY_HOUSEHOLD: Household = {
  dinners: [],
  logs: [],
  plans: [],
  cycleServed: [],
  settings: { ...DEFAULT_PREFERENCES, ...DEFAULT_DEVICE_SETTINGS },
};
