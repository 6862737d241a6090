import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    execArgv: ['--import', './test/support/worker-loader.ts'],
    include: ['{src,dev,test}/**/*.test.ts'],
    // As in src/main.ts.
    setupFiles: ['zod/compile'],
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
