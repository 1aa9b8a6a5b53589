import {
  CURRENT_HOUSEHOLD,
  buildBackupText,
  buildDinnerFile,
  buildLogFile,
  buildPlanFile,
} from '../test/backupBuilders';
import { expectRefusal, finishTask } from '../test/restoreFile';
import { launchStore } from '../test/testStore';
import { readBackupFile } from './backupThunks';

const MEGABYTE = 1024 * 1024;
const FOREIGN_FILE = 'This file wasn’t made by Dinnerwheel.';

test.each([
  ['no content', ' \n', 'The file is empty.'],
  [
    'plain text',
    'Tacos, Chili',
    'This is another kind of file. Backups are JSON files.',
  ],
  [
    'truncated JSON',
    buildBackupText().slice(0, -20),
    'The file is damaged or incomplete: it isn’t valid JSON.',
  ],
  ['null', 'null', FOREIGN_FILE],
  ['an array', '[1, 2]', FOREIGN_FILE],
  [
    'deeply nested arrays',
    '['.repeat(50_000) + ']'.repeat(50_000),
    FOREIGN_FILE,
  ],
  [
    'millions of values',
    `[${'{},'.repeat(1_500_000)}{}]`,
    'The file has far more entries than a backup can hold.',
  ],
  [
    'a string for version',
    buildBackupText({ version: '1' }),
    'The version “1” isn’t a number.',
  ],
  ['no format', '{"recipes": []}', FOREIGN_FILE],
  ['another format', buildBackupText({ format: 'recipes' }), FOREIGN_FILE],
  [
    'a newer version',
    buildBackupText({ version: 2, dinners: 'changed' }),
    'It was made by a newer Dinnerwheel (backup version 2). Update the app, then try again.',
  ],
  [
    'version 0',
    buildBackupText({ version: 0 }),
    'The version 0 isn’t one that Dinnerwheel writes.',
  ],
  [
    'an invalid exportedAt',
    buildBackupText({ exportedAt: 'today' }),
    'The backup date “today” isn’t a real date and time.',
  ],
  [
    'no logs array',
    buildBackupText({ logs: undefined }),
    'The meal history is missing.',
  ],
  [
    'an object for dinners',
    buildBackupText({ dinners: {} }),
    'The menu {…} isn’t a list.',
  ],
  [
    'a string for a row',
    buildBackupText({ dinners: ['Tacos'] }),
    'Dinner 1 can’t be read: “Tacos”.',
  ],
  [
    'a string for settings',
    buildBackupText({ settings: 'none' }),
    'The settings section “none” can’t be read.',
  ],
])('a file with %s is refused and changes nothing', (_title, text, cause) =>
  expectRefusal(text, cause),
);

test.each([
  [
    'duplicate dinner ids',
    buildDinnerFile({}, { name: 'Pizza' }),
    'Two dinners have the ID “Tacos”.',
  ],
  [
    'duplicate log ids',
    buildLogFile({ id: 'a' }, { id: 'a', date: '2027-01-06' }),
    'Two logged meals have the ID “a”.',
  ],
  [
    'duplicate plan ids',
    buildPlanFile({ id: 'a' }, { id: 'a', date: '2027-01-16' }),
    'Two planned nights have the ID “a”.',
  ],
  [
    'names that differ in case',
    buildDinnerFile({ name: 'Борщ' }, { id: 'b', name: 'борщ' }),
    'Two dinners are called “борщ”.',
  ],
  [
    'names that normalize alike',
    buildDinnerFile({ name: 'Crêpes' }, { id: 'b', name: ' Cre\u0302pes' }),
    'Two dinners are called “Crêpes”.',
  ],
  [
    'two dinners fixed to a weekday',
    buildDinnerFile(
      { fixedWeekday: 0 },
      { id: 'b', name: 'Roast', fixedWeekday: 0 },
    ),
    'Two dinners are fixed to Sunday.',
  ],
  [
    'two exact logs on a date',
    buildLogFile({}, { id: 'b', kind: 'out' }),
    'Two meals are logged for 5 January 2027.',
  ],
  [
    'two plans on a date',
    buildPlanFile({}, { id: 'b', status: 'skipped' }),
    'Two meals are planned for 15 January 2027.',
  ],
  [
    'a plan for an unknown dinner',
    buildPlanFile({ dinnerId: 'Chili' }),
    'The plan for 15 January 2027 is for a dinner that isn’t in the file (“Chili”).',
  ],
  [
    'a dinner plan without dinnerId',
    buildPlanFile({ dinnerId: null }),
    'The plan for 15 January 2027 doesn’t say which dinner it is for.',
  ],
])('a file with %s is refused and changes nothing', (_title, text, cause) =>
  expectRefusal(text, cause),
);

test.each([
  {
    title: 'that is not UTF-8',
    byteCount: 100,
    readCount: 1,
    cause: 'This isn’t a text file in UTF-8, as backups are.',
  },
  {
    title: 'over 20 MB, which is not read,',
    byteCount: 20 * MEGABYTE + 1,
    readCount: 0,
    cause: 'The file is 20.1 MB. A backup can be up to 20 MB.',
  },
])(
  'a file $title is refused and changes nothing',
  async ({ byteCount, readCount, cause }) => {
    const { store, services, readDatabase } =
      await launchStore(CURRENT_HOUSEHOLD);
    const previousRows = readDatabase();
    const readText = jest.fn().mockResolvedValue(null);
    services.backupFiles.pickedFile = { byteCount, readText };

    const result = await finishTask(store.dispatch(readBackupFile()));

    expect(result).toEqual({ isValid: false, cause });
    expect(readText).toHaveBeenCalledTimes(readCount);
    expect(readDatabase()).toEqual(previousRows);
  },
);
