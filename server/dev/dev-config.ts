import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { loadConfig, type Config } from '../src/config/config.js';

const ENV_FILE = resolve(import.meta.dirname, '../../.env');

/** Returns the environment, completed by the repository's .env file and then by development defaults. */
export function getDevEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value?.trim()));
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/sotto',
    PUBLIC_URL: `http://localhost:${variables.PORT ?? 3000}`,
    MASTER_KEY: Buffer.alloc(32, 'development').toString('base64'),
    STORAGE_DIRECTORY: resolve(import.meta.dirname, '../.storage'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Sotto <sotto@halden.example>',
    ...variables,
  };
}

export function loadDevConfig(): Config {
  return loadConfig(getDevEnvironment());
}
