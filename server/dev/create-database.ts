import { escapeIdentifier } from 'pg';
import { connectClient, MissingDatabaseError } from '../src/database/connect-client.js';
import { OperatorError } from '../src/errors/operator-error.js';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server in `databaseUrl`. */
export async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } catch (cause) {
    throw new OperatorError(
      `${statement} failed (${String(cause)}): give the user in DATABASE_URL the CREATEDB privilege.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if (!(error instanceof MissingDatabaseError)) {
      throw error;
    }
    const databaseName = escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
