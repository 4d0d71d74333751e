import { defineConfig } from 'vitest/config';

const PROJECT_OPTIONS = {
  testTimeout: 30_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 10_000, interval: 20 } },
  setupFiles: 'test/support/vitest.setup.ts',
  // As in the `start` script.
  execArgv: ['--max-semi-space-size=64'],
};

export default defineConfig({
  test: {
    // A test server holds at most 8 connections and a file starts at most two, so three workers use less
    // than half of PostgreSQL's default max_connections of 100.
    maxWorkers: 3,
    globalSetup: 'test/support/global-setup.ts',
    // Many tests cause a failure that the server logs. A test that fails still prints its log.
    silent: 'passed-only',
    projects: [
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'server',
          include: ['{src,test}/**/*.test.ts'],
          exclude: ['test/interop/**'],
          // Each worker imports the application once, so `vi.mock` cannot replace its modules: use `vi.spyOn`.
          // Every file still has its own server and database.
          isolate: false,
        },
      },
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'interop',
          include: ['test/interop/**/*.test.ts'],
          fileParallelism: false,
        },
      },
    ],
  },
});
