import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];

/** The backend's subjects, lowest first. A subject imports only from the rows above its own. */
const BACKEND_LAYERS = [
  ['db', 'mail'],
  ['catalog'],
  ['http'],
  ['members'],
  ['branches', 'staff', 'cards', 'points'],
  ['auth', 'coupons', 'bookings'],
  ['bills'],
  ['account', 'office', 'audit'],
];

const APPS = ['frontend', 'console', 'backend'];

function forbidImports(folder, group, message) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data', 'frontend/{ios,android}', '**/test-results']),
  { files: ['frontend/**', 'console/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-explicit-any': 'off' },
  },
  ...APPS.map((app) =>
    forbidImports(
      app,
      APPS.filter((other) => other !== app).flatMap((other) => [`@karaoke/${other}`, `@karaoke/${other}/*`]),
      'The app, the console and the backend share code only through client and domain.',
    ),
  ),
  forbidImports(
    'domain',
    ['node:*', '@karaoke/*'],
    'The domain does no I/O and depends on no other workspace.',
  ),
  ...BACKEND_LAYERS.flatMap((layer, depth) =>
    layer.map((subject) =>
      forbidImports(
        `backend/src/${subject}`,
        BACKEND_LAYERS.slice(depth)
          .flat()
          .filter((other) => other !== subject)
          .flatMap((other) => [`../${other}/*`, `../../${other}/*`]),
        'Imports between subjects run only downwards.',
      ),
    ),
  ),
);
