import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/browser/chromium.js';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.js',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
