import { ApiError } from '../errors/api-error.js';
import type { ErrorCode } from '../errors/errors.schemas.js';

const UNREACHABLE_CODE_PATTERN =
  /^(ECONN|EHOST|ENET|ENOTFOUND|EAI_|EPIPE|ESOCKET|NoConnection|ClosedAfterConnect)/i;
const TIMEOUT_CODE_PATTERN = /TIMED?OUT/;
/** nodemailer replaces the `code` of a TLS error, so the message is searched too. */
const TLS_PATTERN = /CERT|SSL|TLS|certificate/;

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  301: 'plugin_redirected',
  302: 'plugin_redirected',
  303: 'plugin_redirected',
  307: 'plugin_redirected',
  308: 'plugin_redirected',
  401: 'plugin_credentials_rejected',
  403: 'plugin_access_denied',
  404: 'plugin_item_missing',
  408: 'plugin_timeout',
  // WebDAV: the parent directory of a PUT or MOVE does not exist.
  409: 'plugin_item_missing',
  412: 'plugin_name_taken',
  413: 'payload_too_large',
  423: 'plugin_access_denied',
  429: 'plugin_unreachable',
  502: 'plugin_unreachable',
  503: 'plugin_unreachable',
  504: 'plugin_timeout',
  507: 'plugin_storage_full',
};

function classifyError(code: string, message: string): ErrorCode {
  if (TIMEOUT_CODE_PATTERN.test(code)) {
    return 'plugin_timeout';
  }
  if (TLS_PATTERN.test(`${code} ${message}`)) {
    return 'plugin_tls_failed';
  }
  return UNREACHABLE_CODE_PATTERN.test(code) ? 'plugin_unreachable' : 'plugin_bad_response';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createStatusError(status: number): ApiError {
  return new ApiError(
    ERROR_CODE_BY_STATUS[status] ?? 'plugin_bad_response',
    `provider answered with status ${status}`,
  );
}

/** Maps a socket or parser error. Its message is dropped, because a provider can echo credentials in it. */
export function toProviderError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const cause = error instanceof Error ? error : new Error();
  const code = 'code' in cause ? String(cause.code) : cause.name;
  return new ApiError(classifyError(code, cause.message), `provider request failed with ${code}`);
}

/** Opens a stream at its first read, and passes its errors through `mapError`. */
export async function* mapStreamErrors(
  openStream: () => Promise<AsyncIterable<Buffer>>,
  mapError: (error: unknown) => ApiError,
): AsyncGenerator<Buffer> {
  try {
    yield* await openStream();
  } catch (error) {
    throw mapError(error);
  }
}
