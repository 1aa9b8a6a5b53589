import type { BackupResult } from '../domain/backup/parseBackup';
import { readBackupFile, restoreBackup } from '../store/backupThunks';
import { CURRENT_HOUSEHOLD } from './backupBuilders';
import { launchStore } from './testStore';

/** Advances the fake timers until the data task `task` has finished. */
export async function finishTask<Result>(
  task: Promise<Result>,
): Promise<Result> {
  await jest.advanceTimersByTimeAsync(100);
  return task;
}

/** Picks a file that holds `text` and confirms the restore if the file is valid. */
export async function restoreFile(
  { store, services }: Awaited<ReturnType<typeof launchStore>>,
  text: string,
): Promise<BackupResult | null> {
  services.backupFiles.setPickedText(text);
  const result = await finishTask(store.dispatch(readBackupFile()));
  if (result?.isValid) {
    await finishTask(store.dispatch(restoreBackup(result.backup)));
  }
  return result;
}

/** Asserts that `text` is refused with `cause`, and that no row changes. */
export async function expectRefusal(
  text: string,
  cause: string,
): Promise<void> {
  const environment = await launchStore(CURRENT_HOUSEHOLD);
  const previousRows = environment.readDatabase();

  const result = await restoreFile(environment, text);

  expect(result).toEqual({ isValid: false, cause });
  expect(environment.readDatabase()).toEqual(previousRows);
  expect(environment.store.getState().household).toEqual(previousRows);
}
