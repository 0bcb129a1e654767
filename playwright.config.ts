import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './tests/support/preview';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/global-setup.ts',
  workers: Math.min(availableParallelism(), 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Each worker loads this file after the global setup has set PREVIEW_URL.
  use: { baseURL: process.env.PREVIEW_URL, launchOptions: getLaunchOptions() },
});
