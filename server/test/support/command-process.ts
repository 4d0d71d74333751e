import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { getDevEnvironment } from '../../dev/dev-config.js';

/** Runs an operator's command from its source. A failure rejects with `code`, `stdout` and `stderr`. */
export function runCommandProcess(
  name: string,
  commandArguments: string[],
  settings: NodeJS.ProcessEnv = {},
) {
  return promisify(execFile)(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', `src/commands/${name}.command.ts`, ...commandArguments],
    { cwd: resolve(import.meta.dirname, '../..'), env: { ...getDevEnvironment(), ...settings } },
  );
}
