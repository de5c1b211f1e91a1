import { configDefaults, defineConfig } from 'vitest/config';

/** `--mode postgres` runs the backend's tests on a throw-away PostgreSQL server instead of PGlite. */
export default defineConfig(({ mode }) => ({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    ...(mode === 'postgres'
      ? {
          include: ['backend/**/*.test.ts'],
          exclude: [...configDefaults.exclude, '**/*.embedded.test.ts'],
          globalSetup: 'backend/src/testing/postgres-setup.ts',
        }
      : {
          include: ['{domain,client,backend,console,bench,scripts}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, '**/*.postgres.test.ts'],
        }),
  },
}));
