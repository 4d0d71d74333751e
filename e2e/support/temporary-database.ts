import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause) => {
    throw new Error('Cannot connect to PostgreSQL: start it, or correct DATABASE_URL in .env.', { cause });
  });
  await client.query(statement).finally(() => client.end());
}

/** `templateName` is the database to copy, which must have no connections. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `sotto_e2e_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
