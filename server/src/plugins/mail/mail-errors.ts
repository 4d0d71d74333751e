import type { ImapFlowError } from 'imapflow';
import { ApiError } from '../../errors/api-error.js';
import type { ErrorCode } from '../../errors/errors.schemas.js';
import type { AddressField } from '../plugin-address.js';
import { toProviderError } from '../provider-errors.js';

const ERROR_CODE_BY_LIBRARY_CODE: Record<string, ErrorCode> = {
  DownloadIncomplete: 'plugin_item_missing',
  EAUTH: 'plugin_credentials_rejected',
  EENVELOPE: 'mail_rejected',
  EMESSAGE: 'mail_rejected',
};

function findMailErrorCode(error: ImapFlowError): ErrorCode | undefined {
  if (error.authenticationFailed) {
    return error.serverResponseCode === 'UNAVAILABLE' ? 'plugin_unreachable' : 'plugin_credentials_rejected';
  }
  return error.mailboxMissing ? 'plugin_item_missing' : ERROR_CODE_BY_LIBRARY_CODE[error.code ?? ''];
}

/** `field` tells an admin which of the two servers failed. */
function toMailError(error: unknown, field: AddressField): ApiError {
  const { code, message } = toProviderError(error);
  const mailCode = error instanceof Error ? findMailErrorCode(error) : undefined;
  return new ApiError(mailCode ?? code, message, { field });
}

export function toImapError(error: unknown): ApiError {
  return toMailError(error, 'address.url');
}

export function throwSmtpError(error: unknown): never {
  throw toMailError(error, 'address.smtpUrl');
}
