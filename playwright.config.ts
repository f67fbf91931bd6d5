import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  reporter: 'list',
  workers: '75%',
  retries: process.env.CI ? 2 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
});
