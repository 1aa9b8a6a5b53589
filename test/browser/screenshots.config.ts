import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

const PORT = 5274;
const VITE_OPTIONS =
  '--config dev/vite.config.mts --outDir ../build/screenshots-preview';

/** Captures a production build, which loads faster than the development server. */
export default defineConfig({
  ...testConfig,
  testMatch: 'screenshots.ts',
  outputDir: '../../build/screenshots-failures',
  reporter: 'dot',
  use: {
    ...testConfig.use,
    baseURL: `http://127.0.0.1:${PORT}`,
    deviceScaleFactor: 2,
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} --logLevel error && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: '../..',
    url: `http://127.0.0.1:${PORT}`,
    timeout: 180_000,
  },
});
