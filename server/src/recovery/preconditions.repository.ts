import { connectClient } from '../database/connect-client.js';

/** Uses its own connection: these checks run before the migrations, which would fill an empty database. */
async function hasRows(databaseUrl: string, statement: string): Promise<boolean> {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows.length > 0;
}

export function hasTables(databaseUrl: string): Promise<boolean> {
  return hasRows(databaseUrl, "SELECT WHERE to_regclass('organisations') IS NOT NULL");
}

export function hasRunningNode(databaseUrl: string): Promise<boolean> {
  return hasRows(
    databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sotto'",
  );
}

export function hasStorageReferences(databaseUrl: string): Promise<boolean> {
  return hasRows(databaseUrl, 'SELECT FROM attachments UNION ALL SELECT FROM archive_entries LIMIT 1');
}
