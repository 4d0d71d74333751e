import MailComposer from 'nodemailer/lib/mail-composer';
import type { Readable } from 'node:stream';
import type { StoredMessage } from '../../conversation-store/stored-message.js';
import { getFormatLocale } from '../../mail/i18n.js';
import type { User } from '../../users/users.schemas.js';
import type { SendMailRequest } from '../transfers/transfers.schemas.js';

interface MessageMail extends Pick<SendMailRequest, 'recipients' | 'subject' | 'note'> {
  transferId: string;
  sender: Pick<User, 'displayName' | 'language'>;
  senderAddress: string;
  message: Pick<StoredMessage, 'body' | 'placeLabel' | 'lat' | 'lng' | 'attachment' | 'createdAt'>;
  authorName: string;
  /** The content of the message's attachment, if it has one. */
  content: Readable | null;
}

/** Adds no label or greeting, because the recipients' language is unknown. */
function renderText({ note, message, authorName, sender }: MessageMail): string {
  const { body, placeLabel, lat, lng, attachment, createdAt } = message;
  const sentAt = new Date(createdAt).toLocaleString(getFormatLocale(sender.language), {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: 'UTC',
  });
  const coordinates = lat === null || lng === null ? null : `${lat}, ${lng}`;
  const quote = [attachment?.fileName, placeLabel, coordinates, body]
    .filter(Boolean)
    .join('\n')
    .replace(/^/gm, '> ');
  return [note, `${authorName}, ${sentAt}:\n${quote}`].filter(Boolean).join('\n\n');
}

/** Returns the source of a mail that quotes a chat message and attaches its file. */
export function composeMessageMail(mail: MessageMail): Promise<Buffer> {
  const {
    message: { attachment },
    content,
  } = mail;
  return new MailComposer({
    // Each attempt has the same Message-ID, by which a recipient's server can detect a duplicate.
    messageId: `<${mail.transferId}@${mail.senderAddress.split('@').at(-1)}>`,
    from: { name: mail.sender.displayName, address: mail.senderAddress },
    to: mail.recipients,
    subject: mail.subject,
    text: renderText(mail),
    newline: 'windows',
    attachments:
      attachment && content
        ? [
            {
              filename: attachment.fileName,
              // nodemailer treats a multipart type as a container, which would lose the content.
              contentType: attachment.mime.startsWith('multipart/')
                ? 'application/octet-stream'
                : attachment.mime,
              contentDisposition: 'attachment',
              content,
            },
          ]
        : [],
  })
    .compile()
    .build();
}
