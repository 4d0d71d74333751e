import { Logger } from '@nestjs/common';
import { ApiError } from '../errors/api-error.js';

const INVALID_SDP_ERROR_CODE = 465;

const logger = new Logger('Janus');

/** A failed request to Janus. `code` is the core's or the plug-in's, and null when no reply arrived. */
export class JanusError extends Error {
  override readonly name = 'JanusError';

  constructor(
    readonly code: number | null,
    reason: string,
  ) {
    super(code === null ? reason : `Janus replied with error ${code}: ${reason}`);
  }
}

/** Janus answers, but its configuration is unsafe. */
export class JanusConfigurationError extends Error {
  override readonly name = 'JanusConfigurationError';
}

/** Replaces a `JanusError` with the error that the client receives. Janus's own text is only logged. */
export function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof JanusError)) {
    throw error;
  }
  if (error.code === INVALID_SDP_ERROR_CODE) {
    throw new ApiError('validation_failed', 'sdp is not a valid session description', { field: 'sdp' });
  }
  logger.warn(error.message);
  throw new ApiError('service_unavailable', 'the conference server did not accept the request');
}

/** Resolves to null when `request` fails with `code`. */
export async function ignoreJanusError<Result>(
  code: number,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof JanusError && error.code === code) {
      return null;
    }
    throw error;
  }
}
