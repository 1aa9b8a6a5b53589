import { MAX_BACKUP_BYTES } from '../domain/backup/parseBackup';
import {
  CURRENT_HOUSEHOLD,
  EXPORTED_HOUSEHOLD,
  buildBackupText,
  buildBackupWithRows,
  buildBackupWithSettings,
  buildDinnerFile,
  buildLogFile,
} from '../test/backupBuilders';
import { restoreFile } from '../test/restoreFile';
import { launchStore } from '../test/testStore';

const VALID_TEXT = buildBackupText();

/** Restores `text`, asserts that the store equals the database, and returns the rows. */
async function restoreAndRead(text) {
  const environment = await launchStore(CURRENT_HOUSEHOLD);
  expect(await restoreFile(environment, text)).toMatchObject({ isValid: true });
  const household = environment.readDatabase();
  expect(environment.store.getState().household).toEqual(household);
  return household;
}

function indentWith(indentation) {
  return JSON.stringify(JSON.parse(VALID_TEXT), null, indentation);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['no indentation', VALID_TEXT],
  ['tab indentation', indentWith('\t')],
  ['CRLF line endings', indentWith(2).replaceAll('\n', '\r\n')],
  ['CR line endings', indentWith(2).replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${VALID_TEXT}`],
  ['reversed keys', JSON.stringify(JSON.parse(VALID_TEXT), reverseKeys)],
  ['unknown fields', VALID_TEXT.replaceAll('{', '{"colour":{"red":1},')],
  ['__proto__ keys', VALID_TEXT.replaceAll('{', '{"__proto__":{"id":1},')],
  ['exactly 20 MB', VALID_TEXT.padEnd(MAX_BACKUP_BYTES)],
])('a file with %s restores the exported rows', async (_title, text) => {
  const { dinners, logs, plans } = await restoreAndRead(text);

  expect({ ...EXPORTED_HOUSEHOLD, dinners, logs, plans }).toEqual(
    EXPORTED_HOUSEHOLD,
  );
});

test('a file with no rows empties the tables', async () => {
  const tables = { dinners: [], logs: [], plans: [] };

  expect(await restoreAndRead(buildBackupText(tables))).toMatchObject(tables);
});

test.each([
  ['notes', undefined, null],
  ['notes', ' ', null],
  ['notes', 'Soak\r\nbeans\0first\uD800', 'Soak\nbeans first'],
  ['notes', '🌮'.repeat(200), '🌮'.repeat(200)],
  ['name', '  Fish \t tacos\n', 'Fish tacos'],
  ['name', 'Cre\u0302pes', 'Crêpes'],
  ['name', '\0Fish\0tacos\uDC00', 'Fish tacos'],
  ['name', '🌮'.repeat(60), '🌮'.repeat(60)],
  ['name', 'e\u0301'.repeat(60), 'é'.repeat(60)],
  ['fixedWeekday', undefined, null],
  ['fixedWeekday', 5, 5],
  ['createdAt', '2026-03-01T10:00:00Z', '2026-03-01T10:00:00.000Z'],
  ['createdAt', '2026-03-01T00:30:00+05:30', '2026-02-28T19:00:00.000Z'],
  ['createdAt', '2026-03-01T10:00:00.123456Z', '2026-03-01T10:00:00.123Z'],
  ['createdAt', '2026-03-01 10:00:00-0330', '2026-03-01T13:30:00.000Z'],
  ['createdAt', '2026-03-01T10:00', '2026-03-01T10:00:00.000Z'],
])('dinner.%s %j is stored as %j', async (field, value, expected) => {
  const text = buildDinnerFile({ [field]: value });

  const { dinners } = await restoreAndRead(text);

  expect(dinners[0][field]).toBe(expected);
});

test.each([
  ['rotationMode', undefined, 'equal'],
  ['rotationMode', null, 'equal'],
  ['rotationMode', 'favourites', 'favourites'],
  ['busyWeekdays', [5, 0, 5], [0, 5]],
])('settings.%s %j is stored as %j', async (field, value, expected) => {
  const text = buildBackupWithSettings({ [field]: value });

  const { settings } = await restoreAndRead(text);

  expect(settings[field]).toEqual(expected);
});

test('weekday -0 is stored as 0', async () => {
  const text = VALID_TEXT.replace('"fixedWeekday":null', '"fixedWeekday":-0');

  expect((await restoreAndRead(text)).dinners[0].fixedWeekday).toBe(0);
});

test.each([
  ['logs', 'out'],
  ['logs', 'leftovers'],
  ['plans', 'out'],
  ['plans', 'leftovers'],
])('a row in %s of kind %s loses its dinnerId', async (table, kind) => {
  const household = await restoreAndRead(buildBackupWithRows(table, { kind }));

  expect(household[table]).toMatchObject([{ kind, dinnerId: null }]);
});

test.each(['deleted-dinner', null])(
  'a dinner log with dinnerId %j is kept',
  async dinnerId => {
    const text = buildLogFile({ dinnerId });

    const { logs } = await restoreAndRead(text);

    expect(logs).toMatchObject([{ kind: 'dinner', dinnerId }]);
  },
);

test.each(['1900-01-01', '2024-02-29', '2999-12-31'])(
  'a log dated %s is kept',
  async date => {
    const text = buildLogFile({ date });

    expect((await restoreAndRead(text)).logs).toMatchObject([{ date }]);
  },
);

test('approximate logs may share a date with each other and an exact log', async () => {
  const text = buildLogFile(
    { id: 'a', approximate: true },
    { id: 'b', approximate: true },
    { id: 'c' },
  );

  expect((await restoreAndRead(text)).logs).toHaveLength(3);
});

test('logs are sorted by date, then by the UTF-16 units of their ids', async () => {
  const text = buildLogFile(
    { id: 'a', date: '2027-01-09' },
    { id: 'ｚ', approximate: true },
    { id: '🌮', approximate: true },
  );

  const { logs } = await restoreAndRead(text);

  expect(logs.map(log => log.id)).toEqual(['🌮', 'ｚ', 'a']);
});
