import { Catch, type ArgumentsHost, type WsExceptionFilter } from '@nestjs/common';
import type { ApiErrorBody } from './errors.schemas.js';
import { toApiError } from './to-api-error.js';

/** A handler's arguments are the socket, the payload and the acknowledgement callback. */
const ACKNOWLEDGE_ARGUMENT_INDEX = 2;

type Acknowledge = (result: { ok: false; error: ApiErrorBody }) => void;

@Catch()
export class SocketExceptionFilter implements WsExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const error = toApiError(exception).toBody();
    const acknowledge = host.getArgByIndex<Acknowledge | undefined>(ACKNOWLEDGE_ARGUMENT_INDEX);
    if (typeof acknowledge === 'function') {
      acknowledge({ ok: false, error });
    }
  }
}
