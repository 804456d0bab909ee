import { defineConfig } from 'vitest/config';

// The acceptance flows render React Native, which needs Jest: see jest.config.js.
export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/test/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'tests/acceptance/**'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000, interval: 20 } },
  },
});
