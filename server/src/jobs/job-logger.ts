import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'verbose' } as const;

const logger = new Logger('Jobs');

/** Sends graphile-worker's log to the application's. */
export const jobLogger = new WorkerLogger(() => (level, message) => {
  logger[LOG_METHODS[level]](message);
});
