import { expect } from '@playwright/test';
import { test } from './fixtures';
import { SMALL } from './households';
import type { PreviewPage } from './PreviewPage';

const PICKER_BUTTON = 'Something else…';
const FRAME_MS = 16;
/** One sheet with a fixed height, and one that is as tall as its content. */
const SHEET_BUTTONS = [PICKER_BUTTON, 'Out / leftovers'];

/** Also fails when an invisible backdrop remains over the screen. */
async function expectSheetClosed(preview: PreviewPage) {
  await expect(preview.sheet).toHaveCount(0);
  await preview.getButton('Another idea').click({ trial: true });
}

/** Leaves the clock paused on the first frame in which the sheet is on screen. */
async function startOpeningSheet(preview: PreviewPage, buttonName: string) {
  await preview.pauseClock();
  await preview.tap(buttonName);
  await expect(async () => {
    await preview.page.clock.runFor(FRAME_MS);
    const { y } = (await preview.sheet.boundingBox())!;
    expect(y).toBeLessThan(preview.page.viewportSize()!.height);
  }).toPass({ intervals: [0] });
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with reduced motion set to ${reducedMotion}`, () => {
    test.beforeEach(async ({ preview, page }) => {
      await page.emulateMedia({ reducedMotion });
      await preview.open(SMALL);
    });

    test('a search filters the picker', async ({ preview }) => {
      await preview.openSheet(PICKER_BUTTON);

      await preview.fill('Search or add a dinner', 'cur');

      await expect(preview.sheet.getByLabel(/, \d+ days/)).toHaveText([
        /Curry/,
      ]);
    });

    test('choosing a dinner plans it and closes the sheet', async ({
      preview,
    }) => {
      await preview.openSheet(PICKER_BUTTON);

      await preview.tap(/^Curry/);

      await expect(preview.getText('Curry planned for tonight')).toBeVisible();
      await expectSheetClosed(preview);
    });

    for (const buttonName of SHEET_BUTTONS) {
      test.describe(`the "${buttonName}" sheet`, () => {
        test('closes on a backdrop click', async ({ preview, page }) => {
          await preview.openSheet(buttonName);

          await page
            .getByLabel('Bottom sheet backdrop')
            .click({ position: { x: 100, y: 20 } });

          await expectSheetClosed(preview);
        });

        test('closes on a downward drag', async ({ preview }) => {
          await preview.openSheet(buttonName);
          const heading = preview.sheet.getByRole('heading');
          const { height } = (await preview.sheet.boundingBox())!;

          await preview.drag(heading, 0, height * 0.75);

          await expectSheetClosed(preview);
        });

        test('closes on Escape', async ({ preview, page }) => {
          await preview.openSheet(buttonName);

          await page.keyboard.press('Escape');

          await expectSheetClosed(preview);
        });

        test('closes on Escape while it opens', async ({ preview, page }) => {
          await startOpeningSheet(preview, buttonName);

          await page.keyboard.press('Escape');
          await page.clock.resume();

          await expectSheetClosed(preview);
        });
      });
    }
  });
}
