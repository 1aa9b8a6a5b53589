import { CURRENT_HOUSEHOLD, buildBackupText } from '../test/backupBuilders';
import { TODAY } from '../test/builders';
import { finishTask, restoreFile } from '../test/restoreFile';
import { failStatement, recordStatements } from '../test/statementFailures';
import { launchStore } from '../test/testStore';
import { eraseAllData, exportBackup, readBackupFile } from './backupThunks';
import { draftWeek } from './planThunks';

test.each([
  {
    title: 'a restore',
    runOperation: environment => restoreFile(environment, buildBackupText()),
    message: 'Couldn’t restore the backup',
  },
  {
    title: 'an erase',
    runOperation: ({ store }) => finishTask(store.dispatch(eraseAllData())),
    message: 'Couldn’t erase your data',
  },
  {
    title: 'a draft',
    runOperation: ({ store }) => store.dispatch(draftWeek(TODAY)),
    message: 'Couldn’t save that',
  },
])(
  'a failure of any statement of $title keeps the previous data',
  async ({ runOperation, message }) => {
    const reference = await launchStore(CURRENT_HOUSEHOLD);
    const statements = await recordStatements(reference.database, () =>
      runOperation(reference),
    );
    expect(statements).toContain('COMMIT');

    for (const failureIndex of statements.keys()) {
      const environment = await launchStore(CURRENT_HOUSEHOLD);
      const previousRows = environment.readDatabase();
      failStatement(environment.database, failureIndex);

      await runOperation(environment);

      const { household, toast } = environment.store.getState();
      expect(environment.readDatabase()).toEqual(previousRows);
      expect(household).toEqual(previousRows);
      expect(toast.content).toMatchObject({ message, isError: true });
    }
  },
);

test('a restore succeeds when it is retried after a failure', async () => {
  const environment = await launchStore(CURRENT_HOUSEHOLD);
  failStatement(environment.database, 4);
  await restoreFile(environment, buildBackupText());
  expect(environment.store.getState().toast.content.isError).toBe(true);

  await restoreFile(environment, buildBackupText());

  expect(environment.readDatabase().dinners).toMatchObject([{ id: 'Tacos' }]);
});

test.each([
  ['share', exportBackup, 'Couldn’t export the backup'],
  ['pick', readBackupFile, 'Couldn’t open that file'],
  ['deleteCachedFiles', eraseAllData, 'Couldn’t erase your data'],
])(
  'a rejected backupFiles.%s shows an error and changes nothing',
  async (method, createTask, message) => {
    const { store, services, readDatabase } =
      await launchStore(CURRENT_HOUSEHOLD);
    const previousRows = readDatabase();
    jest
      .spyOn(services.backupFiles, method)
      .mockRejectedValue(new Error('EIO'));

    expect(await finishTask(store.dispatch(createTask()))).toBeNull();

    expect(store.getState()).toMatchObject({
      toast: { content: { message, isError: true } },
      status: { runningDataTask: null },
    });
    expect(readDatabase()).toEqual(previousRows);
  },
);
