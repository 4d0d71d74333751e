import { transformFile, type Options } from '@swc/core';
import { execFile } from 'node:child_process';
import { cp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getDevEnvironment } from '../../dev/dev-config.js';
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './server-process.js';

const SOURCE_DIRECTORY = join(SERVER_DIRECTORY, 'src');
/** The equivalent of tsconfig.json. */
const SWC_OPTIONS: Options = {
  jsc: {
    target: 'es2023',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
    experimental: { keepImportAssertions: true },
  },
};

/** Compiles the current source for `runCommandProcess`. swc needs a tenth of the time of `buildServer`. */
export async function compileCommands() {
  await cp(SOURCE_DIRECTORY, BUILD_DIRECTORY, { recursive: true, filter: (path) => !path.endsWith('.ts') });
  const paths = await readdir(SOURCE_DIRECTORY, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
      .map(async (path) => {
        const { code } = await transformFile(join(SOURCE_DIRECTORY, path), SWC_OPTIONS);
        await writeFile(join(BUILD_DIRECTORY, path.replace(/\.ts$/, '.js')), code);
      }),
  );
}

/** Runs an operator's command in its own process. A failure rejects with `code`, `stdout` and `stderr`. */
export function runCommandProcess(
  name: string,
  commandArguments: string[],
  settings: NodeJS.ProcessEnv = {},
) {
  return promisify(execFile)(
    process.execPath,
    [join(BUILD_DIRECTORY, `commands/${name}.command.js`), ...commandArguments],
    { cwd: SERVER_DIRECTORY, env: { ...getDevEnvironment(), ...settings } },
  );
}
