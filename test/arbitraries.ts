import fc from 'fast-check';
import { getDateFromDayNumber } from '../domain/dates';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  countCodePoints,
  getNameKey,
  normalizeName,
  normalizeNotes,
} from '../domain/names';
import {
  EFFORTS,
  FREQUENCIES,
  PLAN_SOURCES,
  PLAN_STATUSES,
  ROTATION_MODES,
  WEEKDAYS,
  type Dinner,
  type Household,
  type MealLog,
  type PlanEntry,
  type Settings,
} from '../domain/types';
import { buildHousehold, getDate } from './builders';

/** A fixed seed makes every run generate the same cases. */
export const PROPERTY_SEED = 20270112;

const DATE_RANGE = {
  min: new Date('1969-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
};

const weekdayArbitrary = fc.constantFrom(...WEEKDAYS);

const timestampArbitrary = fc.date(DATE_RANGE).map(date => date.toISOString());

/** Mostly near `TODAY`, so that logs and plans share dates. */
const dateArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: -20, max: 13 }).map(getDate) },
  fc.integer({ min: -365, max: 47_000 }).map(getDateFromDayNumber),
);

/** The non-ASCII units sort differently in UTF-8 and UTF-16. */
const idArbitrary = fc.oneof(
  fc.uuid(),
  fc.string({
    unit: fc.constantFrom('a', 'A', '1', ' ', "'", 'é', 'ｚ', '🌮'),
    minLength: 1,
    maxLength: 4,
  }),
);

/** Any script, with control characters and combining marks. */
export function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    fc.string({ maxLength }),
    fc.string({ unit: 'binary', maxLength, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength }),
    fc.string({
      unit: fc.constantFrom(...'eEßΣ \n\0\u0301\u200B\uFEFF\uDC00\uD800'),
      maxLength,
    }),
  );
}

const dinnerArbitrary = fc.record<Dinner>({
  id: idArbitrary,
  name: createTextArbitrary(MAX_NAME_LENGTH)
    .map(normalizeName)
    .filter(name => name !== '' && countCodePoints(name) <= MAX_NAME_LENGTH),
  effort: fc.constantFrom(...EFFORTS),
  frequencyDays: fc.constantFrom(...FREQUENCIES),
  notes: createTextArbitrary(MAX_NOTES_LENGTH)
    .map(normalizeNotes)
    .filter(notes => countCodePoints(notes ?? '') <= MAX_NOTES_LENGTH),
  archived: fc.boolean(),
  fixedWeekday: fc.option(weekdayArbitrary, { freq: 2 }),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

const settingsArbitrary = fc.record<Settings>({
  busyWeekdays: fc.subarray([...WEEKDAYS]),
  rotationMode: fc.constantFrom(...ROTATION_MODES),
  reminderOn: fc.boolean(),
  reminderWeekday: weekdayArbitrary,
  reminderTime: timestampArbitrary.map(timestamp => timestamp.slice(11, 16)),
  notificationId: fc.option(fc.uuid()),
  proActive: fc.boolean(),
  proCheckedAt: fc.option(timestampArbitrary),
  lastExportDate: fc.option(dateArbitrary),
});

/** Generates rows with unique ids, and with unique values of each key that is not null. */
function createTableArbitrary<Row extends { id: string }>(
  rowArbitrary: fc.Arbitrary<Row>,
  ...keyGetters: ((row: Row) => unknown)[]
): fc.Arbitrary<Row[]> {
  return fc.uniqueArray(rowArbitrary, {
    maxLength: 25,
    size: 'max',
    comparator: (first, second) =>
      first.id === second.id ||
      keyGetters.some(
        getKey => getKey(first) !== null && getKey(first) === getKey(second),
      ),
  });
}

function createMealArbitrary(dinnerIds: readonly string[]) {
  return fc.constantFrom<Pick<MealLog, 'kind' | 'dinnerId'>>(
    { kind: 'out', dinnerId: null },
    { kind: 'leftovers', dinnerId: null },
    ...dinnerIds.map(dinnerId => ({ kind: 'dinner' as const, dinnerId })),
  );
}

function createLogArbitrary(dinnerIds: string[]): fc.Arbitrary<MealLog> {
  const fields = fc.record({
    id: idArbitrary,
    date: dateArbitrary,
    approximate: fc.boolean(),
    createdAt: timestampArbitrary,
  });
  return fc
    .tuple(fields, createMealArbitrary([...dinnerIds, 'deleted-dinner']))
    .map(([log, meal]) => ({ ...log, ...meal }));
}

function createPlanArbitrary(dinnerIds: string[]): fc.Arbitrary<PlanEntry> {
  const fields = fc.record({
    id: idArbitrary,
    date: dateArbitrary,
    status: fc.constantFrom(...PLAN_STATUSES),
    source: fc.constantFrom(...PLAN_SOURCES),
  });
  return fc
    .tuple(fields, createMealArbitrary(dinnerIds))
    .map(([plan, meal]) => ({ ...plan, ...meal }));
}

/** Any household that the database's constraints allow. */
export const householdArbitrary: fc.Arbitrary<Household> = createTableArbitrary(
  dinnerArbitrary,
  dinner => getNameKey(dinner.name),
  dinner => dinner.fixedWeekday,
).chain(dinners => {
  const dinnerIds = dinners.map(dinner => dinner.id);
  return fc
    .record({
      logs: createTableArbitrary(createLogArbitrary(dinnerIds), log =>
        log.approximate ? null : log.date,
      ),
      plans: createTableArbitrary(
        createPlanArbitrary(dinnerIds),
        plan => plan.date,
      ),
      cycleServed: fc.shuffledSubarray(dinnerIds),
      settings: settingsArbitrary,
    })
    .map(fields => buildHousehold({ dinners, ...fields }));
});
