import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
