import { readFileSync } from 'fs';
import { join } from 'path';
import { prepareDatabase } from '../database/migrations';
import { readHousehold } from '../database/readHousehold';
import { DEFAULT_DEVICE_SETTINGS } from '../domain/household';
import {
  TIMESTAMP,
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
} from './builders';
import { restoreFile } from './restoreFile';
import { openTestDatabase } from './testDatabase';
import { launchStore } from './testStore';

// The fixtures are files that users already have. Never regenerate or edit them.

const VERSION_1_PREFERENCES = {
  busyWeekdays: [2, 4],
  rotationMode: 'favourites',
  reminderOn: true,
  reminderWeekday: 6,
  reminderTime: '09:30',
};

/** The content of both version 1 fixtures. */
const VERSION_1_HOUSEHOLD = buildHousehold({
  dinners: [
    buildDinner('Pizza', { frequencyDays: 7, fixedWeekday: 5 }),
    buildDinner('Crêpes', {
      effort: 'quick',
      frequencyDays: 30,
      notes: 'Rest the batter.\nZoë’s favourite 🥞',
    }),
    buildDinner('Борщ', {
      effort: 'involved',
      frequencyDays: 60,
      archived: true,
    }),
    buildDinner('Chili'),
  ],
  logs: [
    buildLog('Crêpes', '2026-12-13', { approximate: true }),
    buildLog('Борщ', '2026-12-13', { approximate: true }),
    buildLog('deleted-dinner', '2027-01-04'),
    buildLog('Pizza', '2027-01-08'),
    buildLog('leftovers', '2027-01-09'),
    buildLog('out', '2027-01-10'),
  ],
  plans: [
    buildPlan('Pizza', '2027-01-08', { status: 'done', source: 'draft' }),
    buildPlan('Chili', '2027-01-11', { status: 'skipped' }),
    buildPlan('Chili', '2027-01-13', { source: 'draft' }),
    buildPlan('leftovers', '2027-01-14'),
    buildPlan('out', '2027-01-16'),
  ],
  cycleServed: ['Pizza', 'Chili'],
  settings: {
    ...VERSION_1_PREFERENCES,
    notificationId: 'weekly-reminder',
    proActive: true,
    proCheckedAt: TIMESTAMP,
    lastExportDate: '2027-01-12',
  },
});

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

test('a version 1 database opens with all of its data', async () => {
  const database = await openTestDatabase(readFixture('database-v1.sqlite'));

  prepareDatabase(database);

  expect(readHousehold(database)).toEqual(VERSION_1_HOUSEHOLD);
});

test('a version 1 backup restores all of its data', async () => {
  const environment = await launchStore();

  await restoreFile(environment, readFixture('backup-v1.json').toString());

  expect(environment.readDatabase()).toMatchObject({
    ...VERSION_1_HOUSEHOLD,
    cycleServed: [],
    settings: VERSION_1_PREFERENCES,
  });
});

test('a backup without any optional field restores with the defaults', async () => {
  const environment = await launchStore();

  await restoreFile(
    environment,
    readFixture('backup-required-fields.json').toString(),
  );

  expect(environment.readDatabase()).toEqual({
    dinners: [
      buildDinner('Tacos', { id: 'tacos', effort: 'quick', frequencyDays: 7 }),
    ],
    logs: [
      buildLog('tacos', '2027-01-05', { id: 'log-1' }),
      buildLog('leftovers', '2027-01-06', { id: 'log-2' }),
    ],
    plans: [buildPlan('out', '2027-01-15', { id: 'plan-1' })],
    cycleServed: [],
    settings: {
      ...DEFAULT_DEVICE_SETTINGS,
      proCheckedAt: TIMESTAMP,
      busyWeekdays: [2, 4],
      rotationMode: 'equal',
      reminderOn: false,
      reminderWeekday: 6,
      reminderTime: '10:00',
    },
  });
});
