import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';
import { z } from 'zod';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'verbose' } as const;

const jobFailureSchema = z.object({
  failure: z.literal(true),
  error: z.unknown(),
  job: z.object({ id: z.string(), task_identifier: z.string(), attempts: z.number() }),
});

const logger = new Logger('Jobs');

/** Sends graphile-worker's log to the application's. Its text for a failed job quotes the error unredacted. */
export const jobLogger = new WorkerLogger(() => (level, message, metadata) => {
  const failure = jobFailureSchema.safeParse(metadata).data;
  if (failure) {
    const { job, error } = failure;
    logger.error(`attempt ${job.attempts} of job ${job.id} (${job.task_identifier}) failed`, error);
  } else {
    logger[LOG_METHODS[level]](message);
  }
});
