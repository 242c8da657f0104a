import { defineConfig } from 'vitest/config';

// Every `.test.ts` runs here, on Node. Tests that draw screens end in `.test.tsx` and run in Jest.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    setupFiles: ['test/support/seed-properties.ts'],
    // More would pass PostgreSQL's default of 100 connections. Tests mostly wait, so two cores keep four busy.
    maxWorkers: 4,
    // Loading the server anew for each file takes as long as its tests.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
