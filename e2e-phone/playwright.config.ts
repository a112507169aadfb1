import { defineConfig } from '@playwright/test';
import browserConfig from '../e2e/playwright.config';

export default defineConfig({
  ...browserConfig,
  testDir: '.',
  globalSetup: '../e2e/support/browser-setup.ts',
  workers: 1,
  timeout: 600_000,
});
