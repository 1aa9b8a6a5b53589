import { EMPTY_HOUSEHOLD } from '../domain/household';
import { CURRENT_HOUSEHOLD } from '../test/backupBuilders';
import { TIMESTAMP, TODAY } from '../test/builders';
import { finishTask } from '../test/restoreFile';
import { launchStore } from '../test/testStore';
import { eraseAllData, exportBackup } from './backupThunks';

function launchSubscribedHousehold() {
  return launchStore({
    ...CURRENT_HOUSEHOLD,
    settings: {
      ...CURRENT_HOUSEHOLD.settings,
      reminderOn: true,
      proActive: true,
      lastExportDate: TODAY,
    },
  });
}

test('erase leaves nothing but the entitlement', async () => {
  const { store, readDatabase } = await launchSubscribedHousehold();

  expect(await finishTask(store.dispatch(eraseAllData()))).toBe(true);

  expect(readDatabase()).toEqual({
    ...EMPTY_HOUSEHOLD,
    settings: {
      ...EMPTY_HOUSEHOLD.settings,
      proActive: true,
      proCheckedAt: TIMESTAMP,
    },
  });
  expect(store.getState().household).toEqual(readDatabase());
});

test('erase cancels the reminder', async () => {
  const { store, services } = await launchSubscribedHousehold();
  expect(services.reminders.scheduled.size).toBe(1);

  await finishTask(store.dispatch(eraseAllData()));

  expect(services.reminders.scheduled.size).toBe(0);
});

test('erase removes the dinners from the widget snapshot', async () => {
  const { store, getWidgetSnapshot } = await launchSubscribedHousehold();
  expect(JSON.stringify(getWidgetSnapshot())).toMatch(/Chili|Soup/);

  await finishTask(store.dispatch(eraseAllData()));

  expect(JSON.stringify(getWidgetSnapshot())).not.toMatch(/Chili|Soup/);
});

test('erase deletes the cached backup files', async () => {
  const { store, services } = await launchSubscribedHousehold();
  await finishTask(store.dispatch(exportBackup()));
  expect(services.backupFiles.cachedFiles).toHaveLength(1);

  await finishTask(store.dispatch(eraseAllData()));

  expect(services.backupFiles.cachedFiles).toEqual([]);
});
