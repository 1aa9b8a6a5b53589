import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { test } from './fixtures';
import { SAMPLE } from './households';
import type { PreviewPage } from './PreviewPage';
import { readStoredHousehold } from './storedDatabase';

async function exportBackup(preview: PreviewPage) {
  const download = preview.page.waitForEvent('download');
  await preview.tap(/^Export a backup/);
  return download;
}

test.beforeEach(async ({ preview }) => {
  await preview.open(SAMPLE);
  await preview.openTab('Settings');
});

test('the downloaded file is named after today', async ({ preview }) => {
  const download = await exportBackup(preview);

  expect(download.suggestedFilename()).toBe(
    'dinnerwheel-backup-2027-01-12.json',
  );
});

test('a downloaded file restores every row after an erase', async ({
  preview,
  page,
}) => {
  const { dinners, logs, plans } = SAMPLE;
  const download = await exportBackup(preview);
  await preview.tap('Erase all data');
  await preview.tap('Erase everything');
  await expect
    .poll(() => readStoredHousehold(page))
    .toMatchObject({ dinners: [], logs: [], plans: [] });
  await expect(preview.getText('Add your first dinner')).toBeVisible();

  const fileChooser = await preview.openFileChooser();
  await fileChooser.setFiles(await download.path());
  await preview.tap('Restore');

  await expect
    .poll(() => readStoredHousehold(page))
    .toMatchObject({ dinners, logs, plans });
});

test('a truncated file is refused and changes no row', async ({
  preview,
  page,
}) => {
  const { dinners, logs, plans } = SAMPLE;
  const download = await exportBackup(preview);
  const text = await readFile(await download.path(), 'utf8');

  await preview.chooseBackup(text.slice(0, text.length / 2));

  await expect(preview.getText('Not a valid backup')).toBeVisible();
  expect(await readStoredHousehold(page)).toMatchObject({
    dinners,
    logs,
    plans,
  });
});
