import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,client,backend,console,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
