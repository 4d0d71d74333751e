import type { ImapFlowError } from 'imapflow';
import type { NodemailerError } from 'nodemailer';
import { ApiError } from '../../errors/api-error.js';
import type { ErrorCode } from '../../errors/errors.schemas.js';
import type { AddressField } from '../plugin-address.js';
import { toProviderError } from '../provider-errors.js';

/** A login that is refused with one of these response codes (RFC 5530) can have valid credentials. */
const TRANSIENT_IMAP_RESPONSE_CODES = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG'];

const ERROR_CODE_BY_NODEMAILER_CODE: Record<string, ErrorCode> = {
  EAUTH: 'plugin_credentials_rejected',
  EDNS: 'plugin_unreachable',
  EENVELOPE: 'mail_rejected',
  EMESSAGE: 'mail_rejected',
};

function findImapErrorCode(error: ImapFlowError): ErrorCode | undefined {
  if (error.authenticationFailed) {
    return TRANSIENT_IMAP_RESPONSE_CODES.includes(error.serverResponseCode ?? '')
      ? 'plugin_unreachable'
      : 'plugin_credentials_rejected';
  }
  return error.mailboxMissing || error.code === 'DownloadIncomplete' ? 'plugin_item_missing' : undefined;
}

/** `permanent` is false for a 4xx reply, which rejects neither the credentials nor the mail. */
function findSmtpErrorCode({ code = '', permanent }: NodemailerError): ErrorCode | undefined {
  return permanent === false && code !== 'ETLS' ? 'plugin_unreachable' : ERROR_CODE_BY_NODEMAILER_CODE[code];
}

/** `field` tells an admin which of the two servers failed. */
function toMailError(
  error: unknown,
  field: AddressField,
  findErrorCode: (error: Error) => ErrorCode | undefined,
): ApiError {
  const { code, message } = toProviderError(error);
  const protocolCode = error instanceof Error ? findErrorCode(error) : undefined;
  return new ApiError(protocolCode ?? code, message, { field });
}

export function toImapError(error: unknown): ApiError {
  return toMailError(error, 'address.url', findImapErrorCode);
}

export function throwSmtpError(error: unknown): never {
  throw toMailError(error, 'address.smtpUrl', findSmtpErrorCode);
}
