import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ObservedResponse } from '../http/request-observer.js';
import { toApiError } from './to-api-error.js';

@Catch()
export class HttpExceptionFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<ObservedResponse>();
    const error = toApiError(exception, response.locals.requestId);
    response.locals.errorCode = error.code;
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error.details.retryAfterSeconds !== undefined) {
      response.setHeader('Retry-After', error.details.retryAfterSeconds);
    }
    response.status(error.status).json(error.toBody());
  }
}
