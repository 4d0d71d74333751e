import { attempt } from 'es-toolkit/util';

import { ApiError, isApiErrorBody, NetworkError } from '@/infrastructure/api/api.errors';

const NO_CONTENT_STATUS = 204;

/** Any other response than the server's own, such as a proxy's error page, counts as a network failure. */
export function assertUploadAccepted({ status, body }: { status: number; body: string }): void {
  if (status === NO_CONTENT_STATUS) return;
  const [, errorBody] = attempt((): unknown => JSON.parse(body));
  throw isApiErrorBody(errorBody) ? new ApiError(errorBody) : new NetworkError(`upload got status ${status}`);
}

/** The cause is not attached, because it can hold the link's token. */
export function rethrowTransferError(): never {
  throw new NetworkError('file transfer was interrupted');
}
