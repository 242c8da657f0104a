import { defineConfig } from 'vitest/config';

// Every `.test.ts` runs here, on Node. Tests that draw screens end in `.test.tsx` and run in Jest.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
