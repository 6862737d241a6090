import { defineConfig } from '@playwright/test';
import e2eConfig from '../playwright.config';

export default defineConfig(e2eConfig, {
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  projects: [
    { name: 'scenarios', testMatch: '*.screens.ts' },
    // A filter by scenario title or file also leaves this project out.
    {
      name: 'full run',
      testMatch: 'fullRun.check.ts',
      dependencies: ['scenarios'],
    },
  ],
  fullyParallel: true,
  // A worker waits for animation frames, so one for each core would leave the cores partly idle.
  workers: '150%',
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    // Without a GPU, software compositing costs far less than an emulated one.
    launchOptions: {
      ...e2eConfig.use.launchOptions,
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
});
