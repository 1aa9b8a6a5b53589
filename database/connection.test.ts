import { openTestDatabase } from '../test/testDatabase';
import { runTransaction } from './connection';

test('runTransaction rethrows the original error when SQLite has already rolled back', async () => {
  const database = await openTestDatabase();
  database.execute('CREATE TABLE Item (value TEXT)');
  database.execute('PRAGMA max_page_count = 2');

  const insertOversizedRow = () =>
    database.execute('INSERT INTO Item VALUES (?)', ['x'.repeat(100_000)]);

  expect(() => runTransaction(database, insertOversizedRow)).toThrow(
    'database or disk is full',
  );
});
