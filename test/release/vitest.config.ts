import { defineConfig } from 'vitest/config';

// These build the release app, which takes minutes, so they run in CI and not in `npm test`.
export default defineConfig({
  test: { include: ['test/release/*.check.ts'], hookTimeout: 1_200_000 },
});
