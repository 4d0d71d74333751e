import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import { describeError, getStackFrames, reduceUrlsToOrigins } from './describe-error.js';

/** Nest lists every module, route and socket event at each start. */
const OMITTED_CONTEXTS = ['InstanceLoader', 'RouterExplorer', 'RoutesResolver', 'WebSocketsController'];

/** Writes one JSON line for each entry to standard output. It logs none of an error's own properties. */
export class JsonLogger extends ConsoleLogger {
  /** Nest also enables every level above `minLevel`. */
  constructor(minLevel: LogLevel) {
    super({ json: true, flattenParams: true, logLevels: [minLevel] });
  }

  protected override printMessages(
    messages: unknown[],
    context = '',
    logLevel?: LogLevel,
    _streamName?: 'stdout' | 'stderr',
    _errorStack?: unknown,
    fields?: Record<string, unknown>,
  ): void {
    if (logLevel === 'log' && OMITTED_CONTEXTS.includes(context)) {
      return;
    }
    const text = messages
      .map((message) => (typeof message === 'string' ? reduceUrlsToOrigins(message) : describeError(message)))
      .join(': ');
    const error = messages.find((message) => message instanceof Error);
    super.printMessages([text], context, logLevel, 'stdout', error && getStackFrames(error), fields);
  }
}
