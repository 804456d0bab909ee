import { defineConfig } from 'vitest/config';
import tests from '../../../vitest.config.ts';

export default defineConfig({
  test: { ...tests.test, include: ['tests/browser/tour/screenshots.ts'] },
});
