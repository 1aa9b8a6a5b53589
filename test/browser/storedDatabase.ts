import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { prepareDatabase } from '../../database/migrations';
import { readHousehold } from '../../database/readHousehold';
import { writeHousehold } from '../../database/writeHousehold';
import { createSqlJsConnection } from '../../dev/standIns/sqlJsConnection';
import type { Household } from '../../domain/types';
import { openTestDatabase } from '../testDatabase';

const BLANK_PATH = '/blank';

/** Runs in the page. Reads the preview's IndexedDB entry, after replacing it when `bytes` is given. */
function accessDatabaseFile(bytes?: Uint8Array): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const connection = indexedDB.open('keyval-store');
    connection.onerror = () => reject(connection.error);
    connection.onupgradeneeded = () =>
      connection.result.createObjectStore('keyval');
    connection.onsuccess = () => {
      const transaction = connection.result.transaction('keyval', 'readwrite');
      const store = transaction.objectStore('keyval');
      if (bytes) {
        store.put(bytes, 'database');
      }
      const request = store.get('database');
      transaction.oncomplete = () => resolve(request.result);
    };
  });
}

/** Stores the file that the next page load opens. `sql` runs after `household` is written. */
export async function seedDatabase(
  page: Page,
  household: Household,
  sql = '',
): Promise<void> {
  const database = new (await initSqlJs()).Database();
  const connection = createSqlJsConnection(database);
  prepareDatabase(connection);
  writeHousehold(connection, household);
  database.run(sql);

  // IndexedDB is reachable only from a page of the preview's origin.
  await page.route(BLANK_PATH, route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto(BLANK_PATH);
  await page.evaluate(accessDatabaseFile, database.export());
  await page.unroute(BLANK_PATH);
}

/** The preview stores its file shortly after each commit, so poll this after a write. */
export async function readStoredHousehold(page: Page): Promise<Household> {
  const bytes = await page.evaluate(accessDatabaseFile, undefined);
  return readHousehold(await openTestDatabase(bytes));
}
