import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';
/** SQLSTATE classes: connection exception, insufficient resources, and shutdown or start-up. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57P)/;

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
    (error instanceof DatabaseError && UNAVAILABLE_STATE_PATTERN.test(error.code ?? ''))
  );
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName
  );
}
