import type { TFunction } from 'i18next';

import type { MailAddress, MailDetails } from '@/infrastructure/api/api.generated';
import { normaliseSeparators } from '@/infrastructure/text/punctuation.utils';

export const MAX_RECIPIENT_COUNT = 50;
export const MAX_MAIL_FILE_MEGABYTES = 25;

const MAX_CAPTION_LENGTH = 700;
/** "Weber, Jonas <jonas@bank.example>", as mail programs copy an address. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"|[^<>@"])*<([^<>]*)>/g;
const ADDRESS_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)*$/;

/** Splits typed or pasted recipients. The result can contain words that are not addresses. */
export function parseRecipients(text: string): string[] {
  const words = normaliseSeparators(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, ' $1 ')
    .replaceAll('mailto:', '')
    .split(/[\s,;]+/);
  return [...new Set(words.filter(Boolean))];
}

export function findInvalidRecipient(recipients: string[]): string | undefined {
  return recipients.find((recipient) => !ADDRESS_PATTERN.test(recipient));
}

export function formatNames(t: TFunction, addresses: MailAddress[]): string {
  return addresses.map(({ name, address }) => name || address).join(t('ui.listSeparator'));
}

function formatAddresses(addresses: MailAddress[]): string {
  return addresses
    .map(({ name, address }) => (name && address ? `${name} <${address}>` : name || address))
    .join(', ');
}

/** Returns the sender and the start of the text, which a chat shows below the mail's file. */
export function createMailCaption({ from, text }: Pick<MailDetails, 'from' | 'text'>): string {
  const characters = [...`${formatAddresses(from)}\n\n${text}`.replace(/\n\s*\n/g, '\n\n').trim()];
  const caption = characters.slice(0, MAX_CAPTION_LENGTH).join('');
  return characters.length > MAX_CAPTION_LENGTH ? `${caption.trimEnd()}…` : caption;
}
