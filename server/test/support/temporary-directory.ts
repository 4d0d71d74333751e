import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Returns a directory that is removed after the tests of the calling file or `describe` block. */
export function useTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'sotto-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
