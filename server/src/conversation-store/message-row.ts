import type { Attachment } from '../attachments/attachments.schemas.js';
import type { Mention, MessageKind, Quote, Reaction, SystemEvent } from '../messages/messages.schemas.js';
import type { StoredMessage } from './stored-message.js';

/**
 * The select list for `MessageRow`. The statement must name its source `messages`. A quote is read from the
 * quoted row, so an edit or deletion leaves no copy of the old text.
 */
export const MESSAGE_COLUMNS = `messages.id, messages.conversation_id, messages.sender_id, messages.client_id,
  messages.sequence, messages.revision, messages.kind, messages.body, messages.reply_to_id, messages.forwarded,
  messages.system_event, messages.mentions, messages.reactions, messages.created_at, messages.edited_at,
  messages.deleted_at, messages.attachment, messages.lat, messages.lng, messages.place_label,
  (SELECT json_build_object('id', id, 'senderId', sender_id, 'kind', kind, 'body', body, 'sequence', sequence,
     'revision', revision, 'deletedAt', deleted_at, 'attachment', attachment, 'placeLabel', place_label)
   FROM messages quoted WHERE quoted.id = messages.reply_to_id) AS quote`;

/**
 * Returns a LIMIT clause whose value the planner cannot see, so that it reads an index in order and stops
 * early. Otherwise it can take a long conversation for an average one, and fetch and sort all its messages.
 */
export function formatOpaqueLimit(placeholder: `$${number}`): string {
  return `LIMIT (SELECT ${placeholder}::integer)`;
}

export interface MessageRow {
  id: string;
  conversation_id: string;
  sender_id: string;
  client_id: string;
  sequence: number;
  revision: number;
  kind: MessageKind;
  body: string | null;
  attachment: Attachment | null;
  lat: number | null;
  lng: number | null;
  place_label: string | null;
  reply_to_id: string | null;
  forwarded: boolean;
  system_event: SystemEvent | null;
  mentions: Mention[];
  reactions: Reaction[];
  created_at: Date;
  edited_at: Date | null;
  deleted_at: Date | null;
  quote: Quote | null;
}

export function toStoredMessage(row: MessageRow): StoredMessage {
  const { quote } = row;
  return {
    id: row.id,
    conversationId: row.conversation_id,
    senderId: row.sender_id,
    clientId: row.client_id,
    sequence: row.sequence,
    revision: row.revision,
    kind: row.kind,
    body: row.body,
    attachmentId: row.attachment?.id ?? null,
    attachment: row.attachment,
    lat: row.lat,
    lng: row.lng,
    placeLabel: row.place_label,
    replyToId: row.reply_to_id,
    quote: quote && { ...quote, deletedAt: quote.deletedAt && new Date(quote.deletedAt).toISOString() },
    forwarded: row.forwarded,
    systemEvent: row.system_event,
    mentions: row.mentions,
    reactions: row.reactions,
    createdAt: row.created_at.toISOString(),
    editedAt: row.edited_at?.toISOString() ?? null,
    deletedAt: row.deleted_at?.toISOString() ?? null,
  };
}
