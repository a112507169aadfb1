import { defineConfig } from 'vitest/config';

const patience = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...patience, name: 'unit', include: ['{app,packages,scripts}/**/*.test.ts'] } },
      {
        test: {
          ...patience,
          name: 'api',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/support/global-setup.ts',
        },
      },
    ],
  },
});
