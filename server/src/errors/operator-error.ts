import { hasSystemErrorCode } from './system-error.js';

/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

export function rethrowListenError(error: unknown, port: number, settingName = 'PORT'): never {
  if (hasSystemErrorCode(error, 'EADDRINUSE')) {
    throw new OperatorError(
      `Port ${port} is in use: stop the program that listens on it, or set ${settingName} to another.`,
    );
  }
  throw error;
}
