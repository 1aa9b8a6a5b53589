import { expect } from '@playwright/test';
import { test } from './fixtures';
import type { PreviewPage } from './PreviewPage';
import { readStoredHousehold } from './storedDatabase';

const DINNER_NAMES = [
  'Burgers',
  'Chili',
  'Curry',
  'Noodles',
  'Pizza',
  'Salmon',
  'Tacos',
];

/** Takes three taps, one for each dinner and one to open Week. */
async function draftFirstWeek(preview: PreviewPage) {
  await preview.open();
  await preview.tap('Quick start');
  for (const name of DINNER_NAMES) {
    await preview.tap(name, 'checkbox');
  }
  await preview.tap('Add 7 dinners');
  await preview.openTab('Week');
  await preview.tap('Draft my week');
}

async function expectPlannedWeek(preview: PreviewPage) {
  await expect(preview.getButton(/^\w+ \d+ January,/)).toContainText(
    DINNER_NAMES,
  );
}

test('a new user drafts a week through Quick start', async ({ preview }) => {
  await draftFirstWeek(preview);

  await expectPlannedWeek(preview);
});

test('one tap logs the dinner drafted for tonight', async ({ preview }) => {
  await draftFirstWeek(preview);
  await preview.openTab('Tonight');

  await preview.tap('We had this tonight');

  await expect(preview.getText('Burgers logged for tonight')).toBeVisible();
});

test('the drafted week and the log persist over a reload', async ({
  preview,
  page,
}) => {
  await draftFirstWeek(preview);
  await preview.openTab('Tonight');
  await preview.tap('We had this tonight');
  await expect
    .poll(async () => (await readStoredHousehold(page)).plans[0]?.status)
    .toBe('done');

  await page.reload();

  await expect(preview.getText('Had tonight')).toBeVisible();
  await preview.openTab('Week');
  await expectPlannedWeek(preview);
});
