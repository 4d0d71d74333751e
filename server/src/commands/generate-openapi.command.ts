import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createOpenApiDocument } from '../openapi/openapi-document.js';
import { runCommand } from './run-command.js';

const OUTPUT_FILE = resolve(import.meta.dirname, '../../openapi.json');

await runCommand(async () => {
  await writeFile(OUTPUT_FILE, `${JSON.stringify(await createOpenApiDocument(), null, 2)}\n`);
});
