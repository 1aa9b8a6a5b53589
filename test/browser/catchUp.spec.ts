import { expect } from '@playwright/test';
import { getDate } from '../builders';
import { test } from './fixtures';
import { buildCatchUpHousehold } from './households';
import { readStoredHousehold } from './storedDatabase';

test('a double click on Confirm logs one night', async ({ preview, page }) => {
  await preview.open(buildCatchUpHousehold(2));
  // The second click stays inside the double-tap window however slow the machine is.
  await preview.pauseClock();

  await preview.getButton(/^Confirm Curry/).dblclick({ delay: 50 });
  await page.clock.resume();

  await expect(preview.getButton(/^Confirm Chili/)).toBeVisible();
  await expect
    .poll(async () => (await readStoredHousehold(page)).logs)
    .toMatchObject([{ dinnerId: 'Curry', date: getDate(-2) }]);
});
