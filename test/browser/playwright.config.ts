import { defineConfig } from '@playwright/test';
import { findChromium } from './findChromium';
import { VIEWPORTS } from './viewports';

const PORT = 5273;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../build/browser-tests',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // The first page load includes the dependency optimization and the Babel transform of the app.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: VIEWPORTS.regular,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    // --force discards Vite's dependency cache, so every run starts as a fresh clone does.
    command: `npm run dev -- --port ${PORT} --strictPort --force`,
    url: `http://127.0.0.1:${PORT}`,
    timeout: 180_000,
  },
});
