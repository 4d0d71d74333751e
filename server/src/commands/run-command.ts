import { Logger } from '@nestjs/common';
import { OperatorError } from '../errors/operator-error.js';

/** Runs an entry point. An `OperatorError` ends the process with its message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  Logger.overrideLogger(['warn', 'error', 'fatal']);
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
