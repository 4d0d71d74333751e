import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** SQLSTATEs: connection exception, insufficient resources, shutdown or start-up, and the two timeouts. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P|57014|25P03)/;
/** pg's error for `query_timeout` has no class or code. */
const QUERY_TIMEOUT_MESSAGE = 'Query read timeout';

/** A connection could not be opened, or was lost. A statement that was in flight may have committed. */
export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';

  constructor(cause: unknown) {
    super(String(cause), { cause });
  }
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof DatabaseConnectionError ||
    (error instanceof Error && error.message === QUERY_TIMEOUT_MESSAGE) ||
    (error instanceof DatabaseError && UNAVAILABLE_STATE_PATTERN.test(error.code ?? ''))
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName
  );
}
