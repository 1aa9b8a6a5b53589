/** A calendar date with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** An instant as an ISO 8601 string. */
export type Timestamp = string;

/** Sunday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const EFFORTS = ['quick', 'medium', 'involved'] as const;
export type Effort = (typeof EFFORTS)[number];

export const FREQUENCIES = [7, 14, 30, 60] as const;
export type FrequencyDays = (typeof FREQUENCIES)[number];

export const MEAL_KINDS = ['dinner', 'out', 'leftovers'] as const;
export type MealKind = (typeof MEAL_KINDS)[number];

export const PLAN_STATUSES = ['planned', 'done', 'skipped'] as const;
export const PLAN_SOURCES = ['manual', 'draft'] as const;

export const ROTATION_MODES = ['equal', 'favourites'] as const;
export type RotationMode = (typeof ROTATION_MODES)[number];

export interface Dinner {
  id: string;
  name: string;
  effort: Effort;
  frequencyDays: FrequencyDays;
  notes: string | null;
  archived: boolean;
  fixedWeekday: Weekday | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface MealLog {
  id: string;
  date: LocalDate;
  kind: MealKind;
  /** May refer to a deleted dinner. */
  dinnerId: string | null;
  /** An approximate log counts for days since but never occupies a night. */
  approximate: boolean;
  createdAt: Timestamp;
}

export interface PlanEntry {
  id: string;
  date: LocalDate;
  kind: MealKind;
  dinnerId: string | null;
  status: (typeof PLAN_STATUSES)[number];
  source: (typeof PLAN_SOURCES)[number];
}

/** The settings that a backup carries. */
export interface Preferences {
  busyWeekdays: readonly Weekday[];
  rotationMode: RotationMode;
  reminderOn: boolean;
  reminderWeekday: Weekday;
  /** Wall-clock time as `HH:mm`. */
  reminderTime: string;
}

/** The settings that belong to one phone and are never exported. */
export interface DeviceSettings {
  notificationId: string | null;
  proActive: boolean;
  proCheckedAt: Timestamp | null;
  lastExportDate: LocalDate | null;
}

export type Settings = Preferences & DeviceSettings;

/** Everything that the database stores. */
export interface Household {
  /** Sorted by `compareById`. */
  dinners: readonly Dinner[];
  /** Sorted by `compareByDate`. */
  logs: readonly MealLog[];
  /** Sorted by `compareByDate`. */
  plans: readonly PlanEntry[];
  cycleServed: readonly string[];
  settings: Settings;
}

/** What can be planned or logged for a night. */
export type Meal =
  { kind: 'dinner'; dinner: Dinner } | { kind: 'out' } | { kind: 'leftovers' };

/** What a stored log resolves to. A log outlives its dinner. */
export type RecordedMeal = Meal | { kind: 'deleted' };

/** The impure inputs of a function that creates rows. */
export interface WriteContext {
  today: LocalDate;
  timestamp: Timestamp;
  createId: () => string;
}
