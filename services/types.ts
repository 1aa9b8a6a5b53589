import type { ComponentType } from 'react';
import type { DatabaseConnection } from '../database/connection';
import type { TimeZone } from '../domain/localTime';
import type { Timestamp, Weekday } from '../domain/types';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface Clock extends TimeZone {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
  is24HourFormat(): boolean;
}

export interface ReminderScheduler {
  /** `time` is `HH:mm`. Resolves to the notification's id. */
  schedule(weekday: Weekday, time: string): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Prompts if the user has not answered yet. */
  permission(): Promise<'granted' | 'denied'>;
}

export interface Offering {
  id: string;
  localizedPrice: string;
}

export interface Entitlement {
  active: boolean;
  checkedAt: Timestamp;
}

/** Every method rejects with a `BillingError` unless the store gave a definite answer. */
export interface Billing {
  getOfferings(): Promise<Offering[]>;
  purchase(id: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  current(): Promise<Entitlement>;
}

/** Returns a function that removes `listener`. */
type Subscribe<Event = void> = (listener: (event: Event) => void) => () => void;

export interface WidgetBridge {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  /** Resolves to null when the content is not UTF-8 text. */
  readText(): Promise<string | null>;
}

export interface BackupFiles {
  share(fileName: string, text: string): Promise<'shared' | 'cancelled'>;
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  deleteCachedFiles(): Promise<void>;
}

/** The `dinnerwheel://` URLs that widgets and the reminder open. */
export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe: Subscribe<string>;
}

/** An inline control that shows `time` and lets the user change it. */
export interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  is24HourFormat: boolean;
  onChange: (time: string) => void;
}

/** Everything the app needs from the device. Each entry point builds one. */
export interface AppServices {
  /** Called again after a failed launch. */
  openDatabase(): Promise<DatabaseConnection>;
  clock: Clock;
  reminders: ReminderScheduler;
  billing: Billing;
  /** Fires when a purchase changes outside a `billing.purchase` call. */
  subscribeToPurchases: Subscribe;
  widgets: WidgetBridge;
  backupFiles: BackupFiles;
  deepLinks: DeepLinks;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
