import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

// Apart from the other tests, since it installs from the registry and may compile SQLite.
export default defineConfig({
  test: { ...base.test, include: ['tests/package/*.package.ts'], hookTimeout: 20 * 60_000 },
});
