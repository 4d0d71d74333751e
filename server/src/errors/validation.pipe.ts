import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

/** Validates every parameter that declares a `schema`, and reports the first issue with its field. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: ([issue]) => {
      const message = issue?.message ?? 'invalid input';
      const field = issue?.path
        ?.map((segment) => String(typeof segment === 'object' ? segment.key : segment))
        .join('.');
      return field
        ? new ApiError('validation_failed', `${field}: ${message}`, { field })
        : new ApiError('validation_failed', message);
    },
  });
}
