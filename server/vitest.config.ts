import { defineConfig } from 'vitest/config';

/** A file that calls `vi.mock` needs its own copy of the application's modules. */
const ISOLATED_FILES = ['test/platform/http.test.ts'];

export default defineConfig({
  test: {
    // A test server holds at most 8 connections and a file starts at most two, so four workers fit
    // PostgreSQL's default max_connections of 100.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    setupFiles: 'test/support/vitest.setup.ts',
    // Many tests cause a failure that the server logs. A test that fails still prints its log.
    silent: 'passed-only',
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{src,test}/**/*.test.ts'],
          exclude: ['test/interop/**', ...ISOLATED_FILES],
          // Each worker imports the application once. Every file still has its own server and database.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'server-isolated', include: ISOLATED_FILES } },
      {
        extends: true,
        test: { name: 'interop', include: ['test/interop/**/*.test.ts'], fileParallelism: false },
      },
    ],
  },
});
