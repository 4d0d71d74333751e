import { Client, DatabaseError } from 'pg';
import { OperatorError } from '../errors/operator-error.js';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

const INVALID_AUTHORIZATION_CLASS = '28';
const INVALID_CATALOG_NAME = '3D000';

export class MissingDatabaseError extends OperatorError {}

function toOperatorError(error: unknown, client: Client): OperatorError {
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  const sqlState = error instanceof DatabaseError ? error.code : undefined;
  if (sqlState === INVALID_CATALOG_NAME) {
    return new MissingDatabaseError(
      `${server} has no database "${client.database ?? ''}": create it, or correct DATABASE_URL.`,
    );
  }
  // pg itself raises the SASL error when the server asks for a password and the URL has none.
  if (sqlState?.startsWith(INVALID_AUTHORIZATION_CLASS) || String(error).includes('SASL')) {
    return new OperatorError(
      `${server} refused user "${client.user ?? ''}": correct the user name and password in DATABASE_URL.`,
    );
  }
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new OperatorError(
    `${server} is not reachable (${reason}): start it, or set DATABASE_URL to its address.`,
  );
}

/** Opens one connection for start-up work. A failure says what the operator has to correct. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw toOperatorError(error, client);
  }
}
