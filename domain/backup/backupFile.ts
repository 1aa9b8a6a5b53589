import type { Household, LocalDate, Preferences, Timestamp } from '../types';

export const BACKUP_FORMAT = 'dinner-rotation';
export const BACKUP_VERSION = 1;

/** The content of a valid file, normalized and sorted as the database returns it. */
export interface Backup extends Pick<Household, 'dinners' | 'logs' | 'plans'> {
  exportedAt: Timestamp;
  settings: Preferences;
}

export function getBackupFileName(today: LocalDate): string {
  return `dinnerwheel-backup-${today}.json`;
}

/** Omits `cycleServed` and the device settings. */
export function serializeBackup(
  { dinners, logs, plans, settings }: Household,
  exportedAt: Timestamp,
): string {
  const backup: Backup = {
    exportedAt,
    dinners,
    logs,
    plans,
    settings: {
      busyWeekdays: settings.busyWeekdays,
      rotationMode: settings.rotationMode,
      reminderOn: settings.reminderOn,
      reminderWeekday: settings.reminderWeekday,
      reminderTime: settings.reminderTime,
    },
  };
  return JSON.stringify(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup },
    null,
    2,
  );
}
