import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 1194, height: 834 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
