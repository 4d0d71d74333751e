import type {
  FetchMessageObject,
  ListResponse,
  MessageAddressObject,
  MessageStructureObject,
} from 'imapflow';
import { extension } from 'mime-types';
import sanitizeFileName from 'sanitize-filename';
import { describeFile } from '../remote-file.js';
import type { MailReference, RemoteFile } from '../remote-file.schemas.js';
import { mailboxRoleSchema, type MailAddress, type Mailbox, type MailSummary } from './mailbox.schemas.js';

/** A base64 line takes 78 bytes with its line break, and holds 57. */
const BASE64_DECODED_RATIO = 57 / 78;
const MAX_SUBJECT_NAME_LENGTH = 80;

type MimePart = MessageStructureObject;

/** A mail that is not multipart has no section numbers; IMAP calls its only part "1". */
export function getSectionNumber(part: MimePart): string {
  return part.part ?? '1';
}

function getDeclaredName(part: MimePart): string | undefined {
  return part.dispositionParameters?.filename ?? part.parameters?.name;
}

function getEmlName(subject = ''): string {
  const stem = sanitizeFileName(subject.slice(0, MAX_SUBJECT_NAME_LENGTH).toWellFormed()).trim();
  return `${stem || 'mail'}.eml`;
}

function getFileName(part: MimePart): string {
  const defaultName =
    part.type === 'message/rfc822'
      ? getEmlName(part.envelope?.subject)
      : `${getSectionNumber(part)}.${extension(part.type) || 'bin'}`;
  return getDeclaredName(part)?.trim() || defaultName;
}

function isBodyText(part: MimePart): boolean {
  return (
    ['text/plain', 'text/html'].includes(part.type) &&
    part.disposition !== 'attachment' &&
    !getDeclaredName(part)
  );
}

/** An attached mail counts as one part. */
function findLeafParts(part: MimePart | undefined): MimePart[] {
  if (!part) {
    return [];
  }
  return part.type.startsWith('multipart/') ? (part.childNodes ?? []).flatMap(findLeafParts) : [part];
}

export function findAttachmentParts({ bodyStructure }: FetchMessageObject): MimePart[] {
  return findLeafParts(bodyStructure).filter((part) => !isBodyText(part));
}

/** Returns the parts that make up the text. Alternatives are ordered from the plainest to the richest. */
export function findTextParts(part: MimePart | undefined): MimePart[] {
  if (!part?.type.startsWith('multipart/')) {
    return part && isBodyText(part) && part.size ? [part] : [];
  }
  const groups = (part.childNodes ?? []).map(findTextParts).filter((parts) => parts.length > 0);
  return (part.type === 'multipart/alternative' ? groups.slice(0, 1) : groups).flat();
}

export function toAttachmentFile(reference: MailReference, part: MimePart): RemoteFile {
  const sizeBytes = Math.ceil((part.size ?? 0) * (part.encoding === 'base64' ? BASE64_DECODED_RATIO : 1));
  return {
    ...describeFile(getFileName(part), sizeBytes),
    remoteSource: { ...reference, provider: 'mail', part: getSectionNumber(part) },
  };
}

export function toOriginalFile(
  reference: MailReference,
  { envelope, size = 0 }: FetchMessageObject,
): RemoteFile {
  return {
    ...describeFile(getEmlName(envelope?.subject), size),
    remoteSource: { ...reference, provider: 'mail' },
  };
}

export function toAddresses(addresses: MessageAddressObject[] = []): MailAddress[] {
  return addresses.map(({ name = '', address = '' }) => ({ name, address }));
}

export function toMailSummary(reference: MailReference, mail: FetchMessageObject): MailSummary {
  const { envelope, internalDate, flags } = mail;
  return {
    ...reference,
    subject: envelope?.subject ?? '',
    from: toAddresses(envelope?.from),
    to: toAddresses(envelope?.to),
    receivedAt: internalDate instanceof Date ? internalDate.toISOString() : null,
    isUnread: !flags?.has('\\Seen'),
    attachments: findAttachmentParts(mail).map((part) => toAttachmentFile(reference, part)),
  };
}

export function toMailbox({ path, parent, name, specialUse }: ListResponse): Mailbox {
  const role =
    mailboxRoleSchema.options.find((option) => specialUse?.toLowerCase() === `\\${option}`) ?? null;
  return { path, name: [...parent.filter((parentName) => parentName !== 'INBOX'), name].join(' / '), role };
}
