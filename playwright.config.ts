import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/buildApp.ts',
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
