import { once } from 'node:events';
import { createServer } from 'node:net';
import { runCommand } from '../src/commands/run-command.js';
import { rethrowListenError } from '../src/errors/operator-error.js';
import { createDatabaseIfAbsent } from './create-database.js';
import { loadDevConfig } from './dev-config.js';

// `node --watch` keeps running after a failed start, so the usual causes are checked before it.
await runCommand(async () => {
  const { databaseUrl, port } = loadDevConfig();
  await createDatabaseIfAbsent(databaseUrl);
  const server = createServer().listen(port);
  await once(server, 'listening').catch((error: unknown) => rethrowListenError(error, port));
  server.close();
});
