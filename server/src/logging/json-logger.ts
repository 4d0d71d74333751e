import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import { describeError, getStackFrames, reduceUrlsToOrigins } from './describe-error.js';

/** Writes one JSON line for each entry to standard output. It logs none of an error's own properties. */
export class JsonLogger extends ConsoleLogger {
  /** Nest also enables every level above `minLevel`. */
  constructor(minLevel: LogLevel) {
    super({ json: true, flattenParams: true, logLevels: [minLevel] });
  }

  protected override printMessages(
    messages: unknown[],
    context?: string,
    logLevel?: LogLevel,
    _streamName?: 'stdout' | 'stderr',
    _errorStack?: unknown,
    fields?: Record<string, unknown>,
  ): void {
    const text = messages
      .map((message) => (typeof message === 'string' ? reduceUrlsToOrigins(message) : describeError(message)))
      .join(': ');
    const error = messages.find((message) => message instanceof Error);
    super.printMessages([text], context, logLevel, 'stdout', error && getStackFrames(error), fields);
  }
}
