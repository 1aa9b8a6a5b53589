import { expect } from '@playwright/test';
import { test } from './fixtures';
import { SMALL } from './households';

test('the panel is hidden at phone width', async ({ preview, page }) => {
  await preview.open();

  await expect(page.getByText('Advance a day')).toHaveCount(1);
  await expect(page.getByText('Advance a day')).toBeHidden();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('"Load a sample household" fills the menu', async ({
    preview,
    page,
  }) => {
    await preview.open();

    await page.getByText('Load a sample household').click();

    await expect(preview.getText('Coming up')).toBeVisible();
    await preview.openTab('Menu');
    await expect(preview.getText('21 dinners')).toBeVisible();
  });

  test('"Advance a day" moves today forward', async ({ preview, page }) => {
    await preview.open(SMALL);

    await page.getByText('Advance a day').click();

    await expect(preview.getText('Wednesday 13 January')).toBeVisible();
  });

  test('"Reset" returns to the first run on the real date', async ({
    preview,
    page,
  }) => {
    await preview.open(SMALL);
    await page.getByText('Advance a day').click();

    await page.getByText('Reset').click();

    await expect(preview.getText('Add your first dinner')).toBeVisible();
    await preview.openTab('Week');
    await expect(preview.getText('12 – 18 January')).toBeVisible();
  });
});
