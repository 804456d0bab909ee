import { defineConfig } from 'vitest/config';

// The acceptance flows render React Native, which needs Jest: see jest.config.js.
export default defineConfig({
  test: {
    include: ['{packages/*,apps/server}/test/**/*.test.ts', 'tests/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'tests/acceptance/**'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    // Real browsers and sockets can stall on a shared runner. The report marks each second try.
    retry: process.env.CI ? 1 : 0,
    expect: { requireAssertions: true, poll: { timeout: 15_000, interval: 20 } },
  },
});
