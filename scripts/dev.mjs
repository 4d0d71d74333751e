// Runs the development server and Expo until either of them ends.
import './require-server-packages.mjs';

import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

const DEFAULT_SERVER_PORT = '3000';

if (existsSync('.env')) process.loadEnvFile('.env');

const { result } = concurrently(
  [
    'npm run --silent dev --prefix server',
    {
      command: 'npm run --silent expo -- start dev --dev-client --scheme sotto',
      env: {
        EXPO_PUBLIC_SERVER_PORT: process.env.PORT || DEFAULT_SERVER_PORT,
        // Metro cannot serve a lazy bundle from outside dev/, such as a language in src/.
        EXPO_NO_METRO_LAZY: '1',
      },
    },
  ],
  // Raw output gives Expo the terminal, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
result.catch(() => process.exit(1));
