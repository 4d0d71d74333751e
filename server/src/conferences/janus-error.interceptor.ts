import {
  Injectable,
  Logger,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { catchError, type Observable } from 'rxjs';
import { ApiError } from '../errors/api-error.js';
import { JanusError } from '../janus/janus-error.js';

const INVALID_SDP_ERROR_CODE = 465;

/** Maps a `JanusError` to the error that the client receives. Its text is only logged. */
@Injectable()
export class JanusErrorInterceptor implements NestInterceptor {
  private readonly logger = new Logger('Janus');

  intercept(_context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return next.handle().pipe(
      catchError((error: unknown) => {
        throw error instanceof JanusError ? this.toApiError(error) : error;
      }),
    );
  }

  private toApiError(error: JanusError): ApiError {
    if (error.code === INVALID_SDP_ERROR_CODE) {
      return new ApiError('validation_failed', 'sdp is not a valid session description', { field: 'sdp' });
    }
    this.logger.warn(error.message);
    return new ApiError('service_unavailable', 'the conference server did not accept the request');
  }
}
