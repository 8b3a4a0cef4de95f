import { defineConfig } from 'vitest/config';

/** These call `vi.mock`, which needs a module registry that no other file shares. */
const MOCKING_TESTS = 'services/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  cacheDir: '.cache/vitest',
  test: {
    exclude: ['**/node_modules/**', 'dist/**', '.cache/**'],
    // On two cores the default is one worker, which spends much of its time waiting for PostgreSQL.
    // A third would load and optimize the server's modules again, which takes a tenth more CPU time.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: [
      { extends: true, test: { name: 'isolated', include: [MOCKING_TESTS] } },
      // Loads the server's modules once for each worker instead of once for each file.
      {
        extends: true,
        test: {
          name: 'shared',
          globalSetup: 'test/support/createTemplate.ts',
          include: ['**/*.test.ts'],
          exclude: [MOCKING_TESTS],
          isolate: false,
        },
      },
    ],
  },
});
