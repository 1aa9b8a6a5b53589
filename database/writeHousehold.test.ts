import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../dev/standIns/sqlJsConnection';
import { applyChange } from '../domain/change';
import { EMPTY_HOUSEHOLD } from '../domain/household';
import { PROPERTY_SEED, householdArbitrary } from '../test/arbitraries';
import { CURRENT_HOUSEHOLD } from '../test/backupBuilders';
import {
  buildDinner,
  buildHousehold,
  buildLog,
  buildPlan,
  getDate,
} from '../test/builders';
import { createSeededDatabase } from '../test/testDatabase';
import { prepareDatabase } from './migrations';
import { readHousehold } from './readHousehold';
import { writeChange, writeHousehold } from './writeHousehold';

async function expectChangeToBeStored(household, change) {
  const database = await createSeededDatabase(household);

  writeChange(database, change);

  expect(readHousehold(database)).toEqual(applyChange(household, change));
}

test('any household reads back identical', async () => {
  const database = await createSeededDatabase(EMPTY_HOUSEHOLD);

  fc.assert(
    fc.property(householdArbitrary, household => {
      writeHousehold(database, household);

      expect(readHousehold(database)).toEqual(household);
    }),
    { seed: PROPERTY_SEED },
  );
});

test.each([
  "Shepherd's pie",
  "'); DROP TABLE Dinner; --",
  '"? :name $1" 100%_\\',
  'NULL',
  '007',
  '1e3',
])('%j is stored as text', text =>
  expectChangeToBeStored(CURRENT_HOUSEHOLD, {
    dinners: { save: [buildDinner(text, { notes: text })] },
    logs: { save: [buildLog(text, getDate(-1))] },
    plans: { save: [buildPlan(text, getDate(1))] },
    cycleServed: [text],
    settings: { notificationId: text },
  }),
);

test('an id that contains SQL deletes only its own row', () =>
  expectChangeToBeStored(CURRENT_HOUSEHOLD, {
    logs: { deleteIds: ["') OR 1 = 1 --"] },
  }));

test('saving a planned dinner keeps its plans', () =>
  expectChangeToBeStored(CURRENT_HOUSEHOLD, {
    dinners: { save: [buildDinner('Soup', { effort: 'quick' })] },
  }));

test('two plans can exchange dates in one change', () => {
  const firstPlan = buildPlan('out', getDate(1));
  const secondPlan = buildPlan('leftovers', getDate(2));

  return expectChangeToBeStored(
    buildHousehold({ plans: [firstPlan, secondPlan] }),
    {
      plans: {
        save: [
          { ...firstPlan, date: secondPlan.date },
          { ...secondPlan, date: firstPlan.date },
        ],
      },
    },
  );
});

test('a change can exceed the parameter limit of one statement', () => {
  const logs = Array.from({ length: 7305 }, (_, index) =>
    buildLog('out', getDate(-index)),
  );

  return expectChangeToBeStored(EMPTY_HOUSEHOLD, { logs: { save: logs } });
});

test('a deferred foreign key violation rolls the change back', async () => {
  const database = await createSeededDatabase(CURRENT_HOUSEHOLD);

  expect(() =>
    writeChange(database, { dinners: { deleteIds: ['Soup'] } }),
  ).toThrow('FOREIGN KEY');

  expect(readHousehold(database)).toEqual(CURRENT_HOUSEHOLD);
});

test('replaced rows do not remain in the database file', async () => {
  const { Database } = await initSqlJs();
  const file = new Database();
  const database = createSqlJsConnection(file);
  prepareDatabase(database);
  writeHousehold(database, CURRENT_HOUSEHOLD);

  writeHousehold(database, buildHousehold({ dinners: [buildDinner('Pie')] }));

  const content = Buffer.from(file.export()).toString('latin1');
  expect(content).toContain('Pie');
  expect(content).not.toMatch(/Chili|Soup/);
});
