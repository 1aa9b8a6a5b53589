import { expect } from '@playwright/test';
import { test } from './fixtures';
import { SMALL } from './households';

const CHILI_ROW = /^Chili, /;

test.beforeEach(async ({ preview }) => {
  await preview.open(SMALL);
  await preview.openTab('Menu');
  await preview.swipeRow(CHILI_ROW);
});

test('a swipe reveals both actions without opening the editor', async ({
  preview,
}) => {
  await expect(preview.getButton(/^(Had today|Delete)$/)).toHaveCount(2);
  await expect(preview.getText('Edit dinner')).toBeHidden();
});

test('a swipe to the right hides the actions', async ({ preview }) => {
  await preview.drag(preview.getButton(CHILI_ROW), 180, 0);

  await expect(preview.getButton('Had today')).toBeHidden();
});

test('"Had today" logs the dinner', async ({ preview }) => {
  await preview.tap('Had today');

  await expect(preview.getButton('Chili, 0 days')).toBeVisible();
});

test('"Delete" deletes the dinner after confirmation', async ({
  preview,
  page,
}) => {
  await preview.tap('Delete');
  await page.getByRole('alertdialog').getByLabel('Delete').click();

  await expect(preview.getButton(/, \d+ days/)).toContainText([
    'Tacos',
    'Curry',
  ]);
  await expect(preview.getButton(CHILI_ROW)).toBeHidden();
});
