import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server holds at most 8 connections and a file starts at most two, so four workers fit
    // PostgreSQL's default max_connections of 100.
    maxWorkers: 4,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: { name: 'server', include: ['{src,test}/**/*.test.ts'], exclude: ['test/interop/**'] },
      },
      {
        extends: true,
        test: { name: 'interop', include: ['test/interop/**/*.test.ts'], fileParallelism: false },
      },
    ],
  },
});
