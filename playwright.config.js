import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/browser/chromium.js';

const PORT = 4173;

// Set PREVIEW_URL to test a preview that is already running.
export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    { name: 'stress', testMatch: '*.stress.js' },
  ],
  outputDir: `test-results/${new URL(process.env.PREVIEW_URL ?? `http://localhost:${PORT}`).port}`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `node dev/browser/servePreview.js ${PORT}`, port: PORT, timeout: 1_200_000, stdout: 'pipe' },
});
