import { HttpException, Logger } from '@nestjs/common';
import { isDatabaseUnavailable } from '../database/database-errors.js';
import { describeError } from '../logging/describe-error.js';
import { ApiError } from './api-error.js';
import { STATUS_BY_ERROR_CODE } from './errors.schemas.js';

const logger = new Logger('Errors');

/** Returns the status of an error raised by Nest or by Express middleware, such as the body parser. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'expose' in error && 'status' in error ? Number(error.status) : STATUS_BY_ERROR_CODE.internal_error;
}

function toClientError(error: Error): ApiError | null {
  const status = getHttpStatus(error);
  if (status === STATUS_BY_ERROR_CODE.not_found) {
    return new ApiError('not_found', 'no route or file matches the request');
  }
  if (status === STATUS_BY_ERROR_CODE.payload_too_large) {
    return new ApiError('payload_too_large', error.message);
  }
  return status < STATUS_BY_ERROR_CODE.internal_error
    ? new ApiError('validation_failed', error.message)
    : null;
}

/** Maps any thrown value to the error that the client receives. Unexpected errors are logged, not sent. */
export function toApiError(error: unknown, requestId?: string): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDatabaseUnavailable(error)) {
    logger.warn(`database is unavailable: ${describeError(error)}`, { requestId });
    return new ApiError('service_unavailable', 'database is unavailable');
  }
  const clientError = error instanceof Error ? toClientError(error) : null;
  if (clientError) {
    return clientError;
  }
  logger.error(error, { requestId });
  return new ApiError('internal_error', 'internal server error');
}
