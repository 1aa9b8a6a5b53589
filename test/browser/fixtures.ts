import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Reanimated's development build always logs this at import under Reduce Motion. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

interface Fixtures {
  preview: PreviewPage;
  /** Matches the console output that a test provokes on purpose. */
  expectedConsoleError: RegExp | undefined;
}

/** Provides `preview`, and fails a test on any console error, warning or uncaught exception. */
export const test = baseTest.extend<Fixtures>({
  expectedConsoleError: [undefined, { option: true }],

  preview: async ({ page, expectedConsoleError }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error.stack)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await runTest(new PreviewPage(page));

    expect(
      messages.filter(
        message =>
          !message.startsWith(REDUCED_MOTION_NOTICE) &&
          !expectedConsoleError?.test(message),
      ),
      'console errors and warnings',
    ).toEqual([]);
  },
});
