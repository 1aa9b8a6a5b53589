import fc from 'fast-check';
import { writeHousehold } from '../database/writeHousehold';
import { serializeBackup } from '../domain/backup/backupFile';
import { parseBackup } from '../domain/backup/parseBackup';
import {
  PROPERTY_SEED,
  createTextArbitrary,
  householdArbitrary,
} from '../test/arbitraries';
import { CURRENT_HOUSEHOLD } from '../test/backupBuilders';
import { TIMESTAMP } from '../test/builders';
import { finishTask, restoreFile } from '../test/restoreFile';
import { launchStore } from '../test/testStore';
import { eraseAllData, exportBackup } from './backupThunks';
import { createAppStore } from './createAppStore';

/** Not after any valid date, so that a restore expires no plan. */
const EARLIEST_INSTANT = '1900-01-01T00:00:00.000Z';

/** Returns a `[container, key]` pair for every value nested in `node`. */
function listProperties(node) {
  return typeof node === 'object' && node !== null
    ? Object.keys(node).flatMap(key => [
        [node, key],
        ...listProperties(node[key]),
      ])
    : [];
}

/** Each mutation is a function from a file's text to the mutated text. */
const replaceValueArbitrary = fc
  .tuple(
    fc.nat(),
    fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      createTextArbitrary(70),
      fc.constantFrom(undefined, null, 0, 7, 'out', 'dinner', '2027-02-30'),
    ),
  )
  .map(([index, value]) => text => {
    const content = JSON.parse(text);
    const properties = listProperties(content);
    const [container, key] = properties[index % properties.length];
    container[key] = value;
    return JSON.stringify(content);
  });

/** Copying a field between rows produces duplicates and dangling references. */
const copyValueArbitrary = fc
  .tuple(fc.nat(), fc.nat())
  .map(([targetIndex, sourceIndex]) => text => {
    const content = JSON.parse(text);
    const properties = listProperties(content);
    const [target, key] = properties[targetIndex % properties.length];
    const sources = properties.filter(([, sourceKey]) => sourceKey === key);
    const [source] = sources[sourceIndex % sources.length];
    target[key] = source[key];
    return JSON.stringify(content);
  });

const spliceTextArbitrary = fc
  .tuple(fc.nat(), fc.nat({ max: 3 }), createTextArbitrary(3))
  .map(([index, deleteCount, insertion]) => text => {
    const start = index % text.length;
    return text.slice(0, start) + insertion + text.slice(start + deleteCount);
  });

const mutatedFileArbitrary = fc
  .tuple(
    householdArbitrary,
    fc.oneof(replaceValueArbitrary, copyValueArbitrary, spliceTextArbitrary),
  )
  .map(([household, mutateText]) =>
    mutateText(serializeBackup(household, TIMESTAMP)),
  );

/** Starts a new store on `household`. Reuses the database, since each one holds WebAssembly memory. */
async function relaunchStore(environment, household) {
  writeHousehold(environment.database, household);
  const store = await createAppStore(environment.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...environment, store };
}

test('any household is identical after export, erase and restore', async () => {
  const firstLaunch = await launchStore();
  await fc.assert(
    fc.asyncProperty(householdArbitrary, async household => {
      const environment = await relaunchStore(firstLaunch, household);
      const { store, services, readDatabase } = environment;
      const previousRows = readDatabase();
      await finishTask(store.dispatch(exportBackup()));
      const { text } = services.backupFiles.cachedFiles.at(-1);
      await finishTask(store.dispatch(eraseAllData()));

      await restoreFile(environment, text);

      const restoredRows = readDatabase();
      const { notificationId, lastExportDate } = restoredRows.settings;
      expect(restoredRows).toEqual({
        ...previousRows,
        cycleServed: [],
        settings: { ...previousRows.settings, notificationId, lastExportDate },
      });
      expect(store.getState().household).toEqual(restoredRows);
    }),
    { seed: PROPERTY_SEED, numRuns: 100 },
  );
});

test('a mutated file is either restored completely or changes nothing', async () => {
  const firstLaunch = await launchStore({ now: EARLIEST_INSTANT });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(mutatedFileArbitrary, async text => {
      const environment = await relaunchStore(firstLaunch, CURRENT_HOUSEHOLD);
      const previousRows = environment.readDatabase();

      const result = await restoreFile(environment, text);

      outcomes.add(result.isValid);
      const { dinners, logs, plans, settings } = result.backup ?? previousRows;
      const storedRows = environment.readDatabase();
      expect(storedRows).toMatchObject({ dinners, logs, plans, settings });
      expect(environment.store.getState().household).toEqual(storedRows);
    }),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});

test('the cause of any refusal is one short, printable line', () => {
  fc.assert(
    fc.property(mutatedFileArbitrary, text => {
      const { isValid, cause } = parseBackup(text);
      fc.pre(!isValid);

      expect(cause).toMatch(/^[^\p{Cc}\p{Cs}]{10,160}$/u);
      expect(cause).not.toMatch(/Invalid \w+: /);
    }),
    { seed: PROPERTY_SEED, numRuns: 200 },
  );
});
