import { existsSync } from 'node:fs';

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error("The server's packages are missing: run `npm ci --prefix server` first.");
  process.exit(1);
}
