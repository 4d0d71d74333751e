// Prepares the development database, then runs the server and Expo until either ends.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import './require-server-packages.mjs';

if (existsSync('.env')) process.loadEnvFile('.env');
const serverPort = process.env.PORT || '3000';
const expoPort = process.env.EXPO_PORT || '8081';
const appUrl = `http://localhost:${expoPort}`;

// The server's watch mode survives a failed start, so a database problem has to stop the script here.
const seedResult = spawnSync('npm run --silent seed --prefix server', { shell: true, stdio: 'inherit' });
if (seedResult.status !== 0) process.exit(1);

const { result } = concurrently(
  [
    {
      command: 'npm run --silent dev --prefix server',
      env: {
        PORT: serverPort,
        DEV_APP_URL: appUrl,
        ALLOWED_ORIGINS: `${appUrl},http://127.0.0.1:${expoPort}`,
      },
    },
    {
      command: `npm run --silent expo -- start dev --port ${expoPort}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  // Raw output gives Expo the terminal, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
result.catch(() => process.exit(1));
