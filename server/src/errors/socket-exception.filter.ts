import { Catch, type ArgumentsHost, type WsExceptionFilter } from '@nestjs/common';
import { Metrics } from '../metrics/metrics.js';
import type { ApiErrorBody } from './errors.schemas.js';
import { toApiError } from './to-api-error.js';

/** A handler's arguments are the socket, the payload and the acknowledgement callback. */
const ACKNOWLEDGE_ARGUMENT_INDEX = 2;

type Acknowledge = (result: { ok: false; error: ApiErrorBody }) => void;

@Catch()
export class SocketExceptionFilter implements WsExceptionFilter {
  constructor(private readonly metrics: Metrics) {}

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = toApiError(exception).toBody();
    this.metrics.socketErrors.inc({ code: error.code });
    const acknowledge = host.getArgByIndex<Acknowledge | undefined>(ACKNOWLEDGE_ARGUMENT_INDEX);
    if (typeof acknowledge === 'function') {
      acknowledge({ ok: false, error });
    }
  }
}
