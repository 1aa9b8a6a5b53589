import { TextInput } from 'react-native';
import type { DatabaseConnection } from '../database/connection';
import { FakeBilling } from '../dev/standIns/fakeBilling';
import type { TimePickerProps } from '../services/types';
import { FakeBackupFiles } from './fakeBackupFiles';
import { FakeClock } from './fakeClock';
import { FakeReminders } from './fakeReminders';

function TextTimePicker({ time, onChange }: TimePickerProps) {
  return (
    <TextInput accessibilityLabel="Time" value={time} onChangeText={onChange} />
  );
}

function createFakeDeepLinks() {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: jest.fn().mockResolvedValue(null),
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url: string) => listeners.forEach(listener => listener(url)),
  };
}

export function createTestServices(
  database: DatabaseConnection,
  timeZone?: string,
) {
  const clock = new FakeClock(timeZone);
  const billing = new FakeBilling(clock);
  return {
    openDatabase: jest.fn().mockResolvedValue(database),
    clock,
    reminders: new FakeReminders(),
    billing,
    subscribeToPurchases: billing.subscribeToPurchases,
    widgets: { writeSnapshot: jest.fn().mockResolvedValue(undefined) },
    backupFiles: new FakeBackupFiles(),
    deepLinks: createFakeDeepLinks(),
    shareText: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    hideSplashScreen: jest.fn().mockResolvedValue(undefined),
    TimePicker: TextTimePicker,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
