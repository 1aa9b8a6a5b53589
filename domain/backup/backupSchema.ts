import * as v from 'valibot';
import { DEFAULT_PREFERENCES } from '../household';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  countCodePoints,
  normalizeName,
  normalizeNotes,
} from '../names';
import { compareByDate, compareById } from '../sortedRows';
import {
  EFFORTS,
  FREQUENCIES,
  MEAL_KINDS,
  PLAN_SOURCES,
  PLAN_STATUSES,
  ROTATION_MODES,
  WEEKDAYS,
  type MealLog,
} from '../types';
import {
  MAX_YEAR,
  MIN_YEAR,
  isCalendarDate,
  normalizeTimestamp,
} from './backupDates';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFile';

// Each message is the predicate of a sentence that `describeIssue` builds.

const MAX_ID_LENGTH = 128;

/** Bounds the input of Unicode normalization, which is quadratic in combining marks. */
const MAX_RAW_LENGTH_FACTOR = 10;

const textSchema = v.string('isn’t text');
const booleanSchema = v.boolean('isn’t true or false');

function createChoiceSchema<const Options extends v.PicklistOptions>(
  options: Options,
) {
  const leadingOptions = options.slice(0, -1).join(', ');
  return v.picklist(options, `isn’t ${leadingOptions} or ${options.at(-1)}`);
}

function createTextSchema<Output extends string | null>(
  normalize: (text: string) => Output,
  maxLength: number,
) {
  const message = `is longer than ${maxLength} characters`;
  return v.pipe(
    textSchema,
    v.maxLength(maxLength * MAX_RAW_LENGTH_FACTOR, message),
    v.transform(normalize),
    v.check(text => countCodePoints(text ?? '') <= maxLength, message),
  );
}

function createTableSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
  compare: (first: Row, second: Row) => number,
) {
  return v.pipe(v.array(rowSchema, 'isn’t a list'), v.sortItems(compare));
}

/** SQLite drivers alter NUL, unpaired surrogates and a leading byte order mark. */
const idSchema = v.pipe(
  textSchema,
  v.nonEmpty('is empty'),
  v.maxLength(MAX_ID_LENGTH, `is longer than ${MAX_ID_LENGTH} characters`),
  v.regex(/^[^\p{Cc}\p{Cs}\uFEFF]*$/u, 'has unreadable characters'),
);

const dateSchema = v.pipe(
  textSchema,
  v.check(
    isCalendarDate,
    `isn’t a real date (YYYY-MM-DD, ${MIN_YEAR} to ${MAX_YEAR})`,
  ),
);

const timestampSchema = v.pipe(
  textSchema,
  v.transform(normalizeTimestamp),
  v.string('isn’t a real date and time'),
);

const weekdaySchema = v.pipe(
  v.picklist(WEEKDAYS, 'isn’t 0 (Sunday) to 6 (Saturday)'),
  // JSON can express -0, which SQLite returns as 0.
  v.transform(weekday => (weekday === 0 ? 0 : weekday)),
);

const dinnerSchema = v.object({
  id: idSchema,
  name: v.pipe(
    createTextSchema(normalizeName, MAX_NAME_LENGTH),
    v.nonEmpty('is empty'),
  ),
  effort: createChoiceSchema(EFFORTS),
  frequencyDays: createChoiceSchema(FREQUENCIES),
  notes: v.nullish(createTextSchema(normalizeNotes, MAX_NOTES_LENGTH), null),
  archived: booleanSchema,
  fixedWeekday: v.nullish(weekdaySchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const mealEntries = {
  id: idSchema,
  date: dateSchema,
  kind: createChoiceSchema(MEAL_KINDS),
  dinnerId: v.nullish(idSchema, null),
};

function clearUnusedDinnerId<Row extends Pick<MealLog, 'kind' | 'dinnerId'>>(
  row: Row,
): Row {
  return row.kind === 'dinner' ? row : { ...row, dinnerId: null };
}

const logSchema = v.pipe(
  v.object({
    ...mealEntries,
    approximate: booleanSchema,
    createdAt: timestampSchema,
  }),
  v.transform(log => clearUnusedDinnerId(log)),
);

const planSchema = v.pipe(
  v.object({
    ...mealEntries,
    status: createChoiceSchema(PLAN_STATUSES),
    source: createChoiceSchema(PLAN_SOURCES),
  }),
  v.transform(plan => clearUnusedDinnerId(plan)),
);

const settingsSchema = v.object({
  busyWeekdays: v.pipe(
    v.array(weekdaySchema, 'isn’t a list'),
    v.transform(weekdays => WEEKDAYS.filter(day => weekdays.includes(day))),
  ),
  rotationMode: v.nullish(
    createChoiceSchema(ROTATION_MODES),
    DEFAULT_PREFERENCES.rotationMode,
  ),
  reminderOn: booleanSchema,
  reminderWeekday: weekdaySchema,
  reminderTime: v.pipe(textSchema, v.isoTime('isn’t a time such as 17:00')),
});

/**
 * Validates and normalizes each row, and drops unknown fields. Entries are checked
 * in this order, so a foreign or newer file is identified before its content.
 */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(
    v.number('isn’t a number'),
    v.value(BACKUP_VERSION, 'isn’t one that Dinnerwheel writes'),
  ),
  exportedAt: timestampSchema,
  dinners: createTableSchema(dinnerSchema, compareById),
  logs: createTableSchema(logSchema, compareByDate),
  plans: createTableSchema(planSchema, compareByDate),
  settings: settingsSchema,
});
