import { DEFAULT_PREFERENCES } from '../domain/household';
import {
  CURRENT_HOUSEHOLD,
  buildBackupText,
  buildBackupWithSettings,
  buildPlanFile,
} from '../test/backupBuilders';
import { TIMESTAMP, TODAY, buildMeal, getDate } from '../test/builders';
import { finishTask, restoreFile } from '../test/restoreFile';
import { launchStore } from '../test/testStore';
import { eraseAllData, exportBackup, readBackupFile } from './backupThunks';
import { undoLastChange } from './commitChange';
import { deleteDinner } from './dinnerThunks';
import { logMeal } from './logThunks';

function launchWithSettings(settings) {
  return launchStore({ ...CURRENT_HOUSEHOLD, settings });
}

describe('export', () => {
  test('names the file after the local date', async () => {
    const { store, services } = await launchStore({ timeZone: 'Asia/Tokyo' });

    await finishTask(store.dispatch(exportBackup()));

    expect(services.backupFiles.cachedFiles).toMatchObject([
      { fileName: 'dinnerwheel-backup-2027-01-13.json' },
    ]);
  });

  test('writes the preferences without device settings or cycleServed', async () => {
    const { store, services } = await launchWithSettings({
      reminderOn: true,
      proActive: true,
      lastExportDate: getDate(-9),
    });

    await finishTask(store.dispatch(exportBackup()));

    expect(JSON.parse(services.backupFiles.cachedFiles[0].text)).toEqual({
      format: 'dinner-rotation',
      version: 1,
      exportedAt: expect.stringContaining(TIMESTAMP.slice(0, 19)),
      dinners: CURRENT_HOUSEHOLD.dinners,
      logs: CURRENT_HOUSEHOLD.logs,
      plans: CURRENT_HOUSEHOLD.plans,
      settings: { ...DEFAULT_PREFERENCES, reminderOn: true },
    });
  });

  test('stores lastExportDate', async () => {
    const { store, readDatabase } = await launchStore();

    await finishTask(store.dispatch(exportBackup()));

    expect(readDatabase().settings.lastExportDate).toBe(TODAY);
  });

  test('is silent and stores no date when cancelled', async () => {
    const { store, services, readDatabase } = await launchStore();
    services.backupFiles.shareOutcome = 'cancelled';

    await finishTask(store.dispatch(exportBackup()));

    expect(store.getState().toast.content).toBeNull();
    expect(readDatabase().settings.lastExportDate).toBeNull();
  });
});

describe('restore', () => {
  test('is silent when the picker is cancelled', async () => {
    const { store } = await launchStore();

    expect(await finishTask(store.dispatch(readBackupFile()))).toBeNull();
    expect(store.getState().toast.content).toBeNull();
  });

  test('writes nothing before confirmation', async () => {
    const { store, services, readDatabase } =
      await launchStore(CURRENT_HOUSEHOLD);
    const previousRows = readDatabase();
    services.backupFiles.setPickedText(buildBackupText());

    const result = await finishTask(store.dispatch(readBackupFile()));

    expect(result).toMatchObject({ backup: { exportedAt: TIMESTAMP } });
    expect(readDatabase()).toEqual(previousRows);
  });

  test.each([true, false])(
    'ignores device settings in the file when proActive is %s',
    async proActive => {
      const environment = await launchWithSettings({ proActive });
      const previousSettings = environment.readDatabase().settings;

      await restoreFile(
        environment,
        buildBackupWithSettings({
          proActive: !proActive,
          proCheckedAt: '2020-01-01T00:00:00.000Z',
          notificationId: 'another-phone',
          lastExportDate: '2020-01-01',
        }),
      );

      expect(environment.readDatabase().settings).toEqual({
        ...previousSettings,
        busyWeekdays: [4],
      });
    },
  );

  test('empties cycleServed', async () => {
    const environment = await launchStore(CURRENT_HOUSEHOLD);

    await restoreFile(environment, buildBackupText({ cycleServed: ['Tacos'] }));

    expect(environment.readDatabase().cycleServed).toEqual([]);
  });

  test.each([
    ['reschedules', true, [{ weekday: 3, time: '09:30' }]],
    ['cancels', false, []],
  ])('%s the reminder', async (_verb, reminderOn, expected) => {
    const environment = await launchWithSettings({ reminderOn: true });
    const settings = { reminderOn, reminderWeekday: 3, reminderTime: '09:30' };

    await restoreFile(environment, buildBackupWithSettings(settings));

    const { scheduled } = environment.services.reminders;
    expect([...scheduled.values()]).toEqual(expected);
  });

  test('skips the plans that are too old for catch-up', async () => {
    const environment = await launchStore();
    const text = buildPlanFile({ date: getDate(-8) });

    await restoreFile(environment, text);

    expect(environment.readDatabase().plans[0].status).toBe('skipped');
  });

  test('withdraws the undo of an earlier change', async () => {
    const environment = await launchStore(CURRENT_HOUSEHOLD);
    environment.store.dispatch(deleteDinner('Chili'));

    await restoreFile(environment, buildBackupText());
    environment.store.dispatch(undoLastChange());

    expect(environment.readDatabase().dinners).toMatchObject([{ id: 'Tacos' }]);
  });

  test('keeps the log of a dinner deleted before export and erase', async () => {
    const environment = await launchStore(CURRENT_HOUSEHOLD);
    const { store, services, readDatabase } = environment;
    store.dispatch(logMeal(TODAY, buildMeal('Soup')));
    store.dispatch(deleteDinner('Soup'));
    await finishTask(store.dispatch(exportBackup()));
    const [{ text }] = services.backupFiles.cachedFiles;
    await finishTask(store.dispatch(eraseAllData()));

    await restoreFile(environment, text);

    expect(readDatabase()).toMatchObject({
      dinners: [{ id: 'Chili' }],
      logs: [{ dinnerId: 'Chili' }, { date: TODAY, dinnerId: 'Soup' }],
    });
  });
});

test('a task is ignored while another is running', async () => {
  const { store, services, readDatabase } =
    await launchStore(CURRENT_HOUSEHOLD);

  const tasks = [exportBackup(), exportBackup(), eraseAllData()];
  await finishTask(Promise.all(tasks.map(task => store.dispatch(task))));

  expect(services.backupFiles.cachedFiles).toHaveLength(1);
  expect(readDatabase().dinners).toEqual(CURRENT_HOUSEHOLD.dinners);
});

test('runningDataTask names a task until it finishes', async () => {
  const { store } = await launchStore();

  const task = store.dispatch(exportBackup());
  expect(store.getState().status.runningDataTask).toBe('export');
  await finishTask(task);

  expect(store.getState().status.runningDataTask).toBeNull();
});
