import { expect, type Locator, type Page } from '@playwright/test';
import type { Household } from '../../domain/types';
import { TIMESTAMP } from '../builders';
import { seedDatabase } from './storedDatabase';

const LOAD_TIMEOUT_MS = 150_000;
/** `pauseAt` rejects an instant that the running clock has already passed. */
const PAUSE_MARGIN_MS = 1500;
const DRAG_STEP_COUNT = 10;
const SWIPE_DISTANCE = 180;

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** The user's actions on the preview, whose clock starts at `TIMESTAMP`. */
export class PreviewPage {
  readonly phone: Locator;
  /** The content of the open sheet. The library gives it the slider role. */
  readonly sheet: Locator;

  private isClockPaused = false;

  constructor(readonly page: Page) {
    this.phone = page.locator('#phone');
    this.sheet = this.phone
      .getByRole('slider', { includeHidden: true })
      .filter({ has: page.getByLabel('Close') });
  }

  async open(household?: Household, sql?: string) {
    if (household) {
      await seedDatabase(this.page, household, sql);
    }
    await this.page.clock.install({ time: TIMESTAMP });
    await this.page.goto('/');
    await this.getButton(/./).first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  getButton(name: Name): Locator {
    return this.phone.getByRole('button', { name, exact: true });
  }

  /** Excludes the screens that navigation keeps mounted under the current one. */
  getText(text: Name): Locator {
    return this.phone
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async tap(name: Name, role: Role = 'button') {
    await this.phone.getByRole(role, { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.tap(name, 'tab');
  }

  /** Taps the button `name` and waits until the sheet that it opens is at rest. */
  async openSheet(name: Name) {
    await this.tap(name);
    const closeButton = this.sheet.getByLabel('Close');
    await expect(closeButton).toBeInViewport();
    await closeButton.click({ trial: true });
  }

  async fill(label: string, text: string) {
    await this.phone
      .getByRole('textbox', { name: label, exact: true })
      .fill(text);
  }

  async drag(locator: Locator, deltaX: number, deltaY: number) {
    await locator.hover();
    const { x, y, width, height } = (await locator.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + deltaX,
      y + height / 2 + deltaY,
      { steps: DRAG_STEP_COUNT },
    );
    await this.page.mouse.up();
  }

  async swipeRow(name: Name) {
    await this.drag(this.getButton(name), -SWIPE_DISTANCE, 0);
    await this.getButton('Had today').click({ trial: true });
  }

  async openFileChooser() {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap('Restore a backup');
    return fileChooser;
  }

  /** Answers the file chooser with a file that holds `text`. */
  async chooseBackup(text: string) {
    const fileChooser = await this.openFileChooser();
    await fileChooser.setFiles({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** Sets a select of the panel, which is hidden at phone width. */
  async selectInPanel(label: string, value: string) {
    await this.page.getByLabel(label).selectOption(value, { force: true });
  }

  /** Stops the page's timers, so that a toast or a busy state persists. */
  async pauseClock() {
    if (!this.isClockPaused) {
      const now = await this.page.evaluate(() => Date.now());
      await this.page.clock.pauseAt(now + PAUSE_MARGIN_MS);
      this.isClockPaused = true;
    }
  }
}
