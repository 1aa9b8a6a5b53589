import { execSync } from 'node:child_process';

/** Returns the path of the `chromium` on PATH. Playwright's own browser is never downloaded. */
export function findChromium(): string {
  return execSync('command -v chromium').toString().trim();
}
