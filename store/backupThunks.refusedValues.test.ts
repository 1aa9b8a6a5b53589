import {
  buildBackupWithSettings,
  buildDinnerFile,
  buildLogFile,
  buildPlanFile,
} from '../test/backupBuilders';
import { expectRefusal } from '../test/restoreFile';

const INVALID_DATE = 'isn’t a real date (YYYY-MM-DD, 1900 to 2999).';

test.each([
  ['no name', { name: undefined }, 'name is missing.'],
  ['a blank name', { name: ' \0\u200B' }, 'name “ \uFFFD\u200B” is empty.'],
  [
    'a 61-character name',
    { name: '🌮'.repeat(61) },
    `name “${'🌮'.repeat(40)}…” is longer than 60 characters.`,
  ],
  [
    '201-character notes',
    { notes: 'x'.repeat(201) },
    `note “${'x'.repeat(40)}…” is longer than 200 characters.`,
  ],
  [
    'an unknown effort',
    { effort: 'very\nhard' },
    'effort “very hard” isn’t quick, medium or involved.',
  ],
  [
    'an unknown frequency',
    { frequencyDays: 10 },
    'frequency in days 10 isn’t 7, 14, 30 or 60.',
  ],
  [
    'a number for archived',
    { archived: 1 },
    '“archived” setting 1 isn’t true or false.',
  ],
  [
    'fixedWeekday 7',
    { fixedWeekday: 7 },
    'fixed night 7 isn’t 0 (Sunday) to 6 (Saturday).',
  ],
  [
    'a padded effort',
    { effort: 'quick ' },
    'effort “quick ” isn’t quick, medium or involved.',
  ],
  ['a numeric id', { id: 5 }, 'ID 5 isn’t text.'],
  ['an empty id', { id: '' }, 'ID “” is empty.'],
  [
    'a 129-character id',
    { id: 'x'.repeat(129) },
    `ID “${'x'.repeat(40)}…” is longer than 128 characters.`,
  ],
  ['NUL in its id', { id: 'a\0b' }, 'ID “a\uFFFDb” has unreadable characters.'],
  [
    'an unpaired surrogate in its id',
    { id: 'a\uD800' },
    'ID “a\uFFFD” has unreadable characters.',
  ],
  [
    'a byte order mark in its id',
    { id: '\uFEFFa' },
    'ID “ a” has unreadable characters.',
  ],
])('a dinner with %s is refused and changes nothing', (_title, fields, cause) =>
  expectRefusal(buildDinnerFile(fields), `Dinner 1: the ${cause}`),
);

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-01-00',
  '0099-01-05',
  '1899-12-31',
  '3000-01-01',
  '2027-1-5',
  '05/01/2027',
  '2027-01-05T00:00:00Z',
])('a log dated %s is refused and changes nothing', date =>
  expectRefusal(
    buildLogFile({ date }),
    `Logged meal 1: the date “${date}” ${INVALID_DATE}`,
  ),
);

test.each([
  '2027-02-30T10:00:00Z',
  '2027-01-05T24:00:00Z',
  '2027-01-05T10:60:00Z',
  '2027-01-05T10:00:00+99:00',
  '1900-01-01T00:00:00+02:00',
  '+275760-09-13T00:00:00.000Z',
])('a log created at %s is refused and changes nothing', createdAt =>
  expectRefusal(
    buildLogFile({ createdAt }),
    `Logged meal 1: the date added “${createdAt}” isn’t a real date and time.`,
  ),
);

test.each([
  [
    'an unknown log kind',
    buildLogFile({}, { kind: 'lunch' }),
    'Logged meal 2: the kind of meal “lunch” isn’t dinner, out or leftovers.',
  ],
  [
    'an impossible plan date',
    buildPlanFile({ date: '2027-02-30' }),
    `Planned night 1: the date “2027-02-30” ${INVALID_DATE}`,
  ],
  [
    'an unknown plan status',
    buildPlanFile({ status: 'maybe' }),
    'Planned night 1: the status “maybe” isn’t planned, done or skipped.',
  ],
  [
    'an unknown plan source',
    buildPlanFile({ source: 'import' }),
    'Planned night 1: the source “import” isn’t manual or draft.',
  ],
  [
    'busy weekday 7',
    buildBackupWithSettings({ busyWeekdays: [1, 7] }),
    'The busy nights setting 7 isn’t 0 (Sunday) to 6 (Saturday).',
  ],
  [
    'reminderWeekday 1.5',
    buildBackupWithSettings({ reminderWeekday: 1.5 }),
    'The reminder day 1.5 isn’t 0 (Sunday) to 6 (Saturday).',
  ],
  [
    'reminderTime 24:00',
    buildBackupWithSettings({ reminderTime: '24:00' }),
    'The reminder time “24:00” isn’t a time such as 17:00.',
  ],
  [
    'an unknown rotationMode',
    buildBackupWithSettings({ rotationMode: 'random' }),
    'The rotation setting “random” isn’t equal or favourites.',
  ],
])('a file with %s is refused and changes nothing', (_title, text, cause) =>
  expectRefusal(text, cause),
);
