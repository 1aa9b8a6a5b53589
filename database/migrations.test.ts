import { EMPTY_HOUSEHOLD } from '../domain/household';
import { CURRENT_HOUSEHOLD } from '../test/backupBuilders';
import {
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
} from '../test/builders';
import { failStatement, recordStatements } from '../test/statementFailures';
import { createSeededDatabase, openTestDatabase } from '../test/testDatabase';
import { MIGRATIONS, NewerDatabaseError, prepareDatabase } from './migrations';
import { readHousehold } from './readHousehold';

function readVersion(database) {
  return database.execute('PRAGMA user_version')[0].user_version;
}

/** Returns the version, the schema and every row. */
function dumpDatabase(database) {
  const schema = database.execute('SELECT * FROM sqlite_master');
  const rows = schema
    .filter(({ type }) => type === 'table')
    .map(({ name }) => database.execute(`SELECT * FROM ${name}`));
  return { version: readVersion(database), schema, rows };
}

test('a new database holds the empty household', async () => {
  const database = await openTestDatabase();

  prepareDatabase(database);

  expect(readHousehold(database)).toEqual(EMPTY_HOUSEHOLD);
  expect(readVersion(database)).toBe(MIGRATIONS.length);
});

test('preparing a current database changes nothing', async () => {
  const database = await createSeededDatabase(CURRENT_HOUSEHOLD);
  const previousDump = dumpDatabase(database);

  prepareDatabase(database);

  expect(dumpDatabase(database)).toEqual(previousDump);
});

test('a newer database is refused and left untouched', async () => {
  const database = await createSeededDatabase(CURRENT_HOUSEHOLD);
  database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const previousDump = dumpDatabase(database);

  expect(() => prepareDatabase(database)).toThrow(NewerDatabaseError);

  expect(dumpDatabase(database)).toEqual(previousDump);
});

test('a file that is not a database is refused', async () => {
  const database = await openTestDatabase(Buffer.alloc(4096, 'x'));

  expect(() => prepareDatabase(database)).toThrow('not a database');
});

test('a failure of any statement of the first migration rolls back and can be retried', async () => {
  const reference = await openTestDatabase();
  const statements = await recordStatements(reference, () =>
    prepareDatabase(reference),
  );
  const commitIndex = statements.indexOf('COMMIT');
  expect(commitIndex).toBeGreaterThan(MIGRATIONS[0].length);

  for (let failureIndex = 0; failureIndex <= commitIndex; failureIndex++) {
    const database = await openTestDatabase();
    failStatement(database, failureIndex);

    expect(() => prepareDatabase(database)).toThrow('Injected failure');

    expect(dumpDatabase(database)).toEqual({
      version: 0,
      schema: [],
      rows: [],
    });
    prepareDatabase(database);
    expect(dumpDatabase(database)).toEqual(dumpDatabase(reference));
  }
});

test.each([
  ["UPDATE Dinner SET name = ''", 'CHECK'],
  [`UPDATE Dinner SET name = '${'x'.repeat(61)}'`, 'CHECK'],
  [`UPDATE Dinner SET notes = '${'x'.repeat(201)}'`, 'CHECK'],
  ["UPDATE Dinner SET nameKey = 'tacos'", 'UNIQUE'],
  ["UPDATE Dinner SET effort = 'hard'", 'CHECK'],
  ['UPDATE Dinner SET frequencyDays = 10', 'CHECK'],
  ['UPDATE Dinner SET archived = 2', 'CHECK'],
  ['UPDATE Dinner SET fixedWeekday = 7', 'CHECK'],
  ['UPDATE Dinner SET fixedWeekday = 5', 'UNIQUE'],
  ["DELETE FROM Dinner WHERE id = 'Tacos'", 'FOREIGN KEY'],
  ["UPDATE MealLog SET date = '2027-02-30'", 'CHECK'],
  ["UPDATE MealLog SET date = '2027-01-05 10:00'", 'CHECK'],
  ["UPDATE MealLog SET date = '2027-01-05'", 'UNIQUE'],
  ["UPDATE MealLog SET kind = 'lunch', dinnerId = NULL", 'CHECK'],
  ["UPDATE MealLog SET kind = 'out'", 'CHECK'],
  ['UPDATE MealLog SET approximate = 2', 'CHECK'],
  ["UPDATE PlanEntry SET date = 'tomorrow'", 'CHECK'],
  ["UPDATE PlanEntry SET date = '2027-01-15'", 'UNIQUE'],
  ['UPDATE PlanEntry SET dinnerId = NULL', 'CHECK'],
  ["UPDATE PlanEntry SET kind = 'leftovers'", 'CHECK'],
  ["UPDATE PlanEntry SET status = 'maybe'", 'CHECK'],
  ["UPDATE PlanEntry SET source = 'import'", 'CHECK'],
  ["UPDATE RotationState SET cycleServed = '['", 'CHECK'],
  ["INSERT INTO RotationState VALUES (2, '[]')", 'CHECK'],
  ['INSERT INTO Settings (id) VALUES (2)', 'CHECK'],
  ["UPDATE Settings SET busyWeekdays = '['", 'CHECK'],
  ["UPDATE Settings SET rotationMode = 'random'", 'CHECK'],
  ['UPDATE Settings SET reminderWeekday = 7', 'CHECK'],
  ["UPDATE Settings SET reminderTime = '9:00'", 'CHECK'],
  ["UPDATE Settings SET reminderTime = '24:00'", 'CHECK'],
])('%s violates a %s constraint', async (sql, constraint) => {
  const database = await createSeededDatabase(
    buildHousehold({
      dinners: [buildDinner('Tacos'), buildDinner('Chili')],
      logs: [buildLog('Tacos', '2027-01-05'), buildLog('out', '2027-01-06')],
      plans: [buildPlan('Tacos', '2027-01-15'), buildPlan('out', '2027-01-16')],
    }),
  );

  expect(() => database.execute(sql)).toThrow(
    `${constraint} constraint failed`,
  );
});
