import RNFS from 'react-native-fs';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { prepareDatabase } from '../database/migrations';
import { readHousehold } from '../database/readHousehold';
import { writeHousehold } from '../database/writeHousehold';
import { buildDinner, buildHousehold } from '../test/builders';
import { openTestDatabase } from '../test/testDatabase';
import { createDatabaseOpener } from './database';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { open: jest.fn(), native: { close: jest.fn() } },
}));

const HOUSEHOLD = buildHousehold({ dinners: [buildDinner('Tacos')] });

let executeSql;

// Like the library, `open` throws while a connection is open and `close` while none is.
beforeEach(async () => {
  const sqlite = await openTestDatabase();
  let isOpen = false;
  executeSql = jest.fn((sql, parameters) => ({
    rows: { _array: sqlite.execute(sql, parameters) },
  }));
  RNFS.mkdir.mockClear();
  NitroSQLite.open.mockReset().mockImplementation(() => {
    if (isOpen) {
      throw new Error('Database is already open');
    }
    isOpen = true;
    return { execute: executeSql };
  });
  NitroSQLite.native.close.mockImplementation(() => {
    if (!isOpen) {
      throw new Error('Database is not open');
    }
    isOpen = false;
  });
});

async function saveHousehold(openDatabase) {
  const connection = await openDatabase();
  prepareDatabase(connection);
  writeHousehold(connection, HOUSEHOLD);
  return connection;
}

test('runs the production SQL', async () => {
  const connection = await saveHousehold(createDatabaseOpener());

  expect(readHousehold(connection)).toEqual(HOUSEHOLD);
});

test('opens the database in a directory excluded from backup', async () => {
  await createDatabaseOpener()();

  const [{ location }] = NitroSQLite.open.mock.lastCall;
  expect(RNFS.mkdir).toHaveBeenCalledWith(`/documents/${location}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('uses a rollback journal that each commit truncates', async () => {
  const connection = await createDatabaseOpener()();

  expect(connection.execute('PRAGMA journal_mode')).toEqual([
    { journal_mode: 'truncate' },
  ]);
});

test('keeps the data after a JavaScript reload', async () => {
  await saveHousehold(createDatabaseOpener());

  const connection = await createDatabaseOpener()();

  expect(readHousehold(connection)).toEqual(HOUSEHOLD);
});

test('keeps the first connection when called again', async () => {
  const openDatabase = createDatabaseOpener();

  await openDatabase();
  await openDatabase();

  expect(NitroSQLite.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['mkdir', () => RNFS.mkdir],
  ['open', () => NitroSQLite.open],
  ['the first statement', () => executeSql],
])('succeeds on retry after %s fails', async (_step, getFailingMock) => {
  const openDatabase = createDatabaseOpener();
  getFailingMock().mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(openDatabase()).rejects.toThrow('disk I/O error');

  const connection = await saveHousehold(openDatabase);

  expect(readHousehold(connection)).toEqual(HOUSEHOLD);
});
