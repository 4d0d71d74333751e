import type {
  ErrorCode,
  Mention,
  Message,
  Quote,
  SendMessagePayload,
} from '@/infrastructure/api/api.generated';

import type { AttachableFile, MessageFile } from '../attachments/attachment.rules';
import type { MessagingState } from '../messaging.store';

const PENDING_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export interface OutboxEntry extends Pick<Message, 'lat' | 'lng' | 'placeLabel'> {
  clientId: string;
  conversationId: string;
  kind: SendMessagePayload['kind'];
  /** Empty for a location, and for a file without a caption. */
  body: string;
  mentions: Mention[];
  attachment: MessageFile | null;
  quote: Quote | null;
  forwardedFromId: string | null;
  /** When the entry was enqueued or last retried. It decides the sending order and the 24-hour failure. */
  createdAt: string;
  state: 'pending' | 'failed';
  /** The server's reason for a failed entry; null when the entry is pending or has timed out. */
  errorCode: ErrorCode | null;
  /** Set on acknowledgement. The entry then stays in memory only until the timeline reaches its message. */
  confirmedSequence: number | null;
}

type DeliveryField = 'clientId' | 'createdAt' | 'state' | 'errorCode' | 'confirmedSequence';

export type OutgoingMessage = Pick<OutboxEntry, 'conversationId'> & Partial<Omit<OutboxEntry, DeliveryField>>;

export function createEntry(clientId: string, message: OutgoingMessage): Omit<OutboxEntry, 'createdAt'> {
  return {
    clientId,
    conversationId: message.conversationId,
    kind: message.kind ?? 'text',
    body: message.body ?? '',
    mentions: message.mentions ?? [],
    attachment: message.attachment ?? null,
    lat: message.lat ?? null,
    lng: message.lng ?? null,
    placeLabel: message.placeLabel ?? null,
    quote: message.quote ?? null,
    forwardedFromId: message.forwardedFromId ?? null,
    state: 'pending',
    errorCode: null,
    confirmedSequence: null,
  };
}

/** The server copies the content; the entry has it only for its bubble. */
export function createForward(message: Message, conversationId: string): OutgoingMessage {
  const { id, kind, body, attachment, lat, lng, placeLabel } = message;
  if (kind === 'system') throw new Error(`system message ${id} cannot be forwarded`);
  return { conversationId, kind, body: body ?? '', attachment, lat, lng, placeLabel, forwardedFromId: id };
}

export function createMessageFile(file: AttachableFile): MessageFile {
  if ('remoteSource' in file) return { ...file, durationMs: null, width: null, height: null, waveform: null };
  const { kind, fileName, mime, sizeBytes } = file;
  const { durationMs = null, width = null, height = null, waveform = null } = file;
  return { kind, fileName, mime, sizeBytes, durationMs, width, height, waveform };
}

export function needsUpload({ attachment }: OutboxEntry): boolean {
  return attachment !== null && attachment.id === undefined;
}

/** Returns whether a failed entry's upload may be gone: the server deletes one that stays unsent for two days. */
export function mayHaveExpiredUpload({ errorCode }: OutboxEntry): boolean {
  return errorCode === null || errorCode === 'not_found';
}

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.confirmedSequence === null;
}

/** The entries that satisfy this form a conversation's sending order; any other entry blocks nothing. */
export function isReadyToSend(entry: OutboxEntry): boolean {
  return entry.state === 'pending' && isUnsent(entry) && !needsUpload(entry);
}

export function hasTimedOut(entry: OutboxEntry, nowMs: number): boolean {
  return nowMs - Date.parse(entry.createdAt) >= PENDING_TIMEOUT_MS;
}

/** Returns a timestamp after that of every entry, even within one millisecond or after the clock steps back. */
export function getNextTimestamp(entries: OutboxEntry[], nowMs: number): string {
  return new Date(Math.max(nowMs, ...entries.map((entry) => Date.parse(entry.createdAt) + 1))).toISOString();
}

export function sortEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function createSendPayload(entry: OutboxEntry): SendMessagePayload {
  const { conversationId, clientId, kind, body, mentions, lat, lng, placeLabel } = entry;
  return {
    conversationId,
    clientId,
    kind,
    body,
    mentions,
    lat,
    lng,
    placeLabel,
    attachmentId: entry.attachment?.id,
    replyToId: entry.quote?.id,
    forwardedFromId: entry.forwardedFromId,
  };
}

/** Returns the first entry that failed after the user left its conversation, so that no thread shows it. */
export function findEntryWithoutConversation({
  outbox,
  listSource,
  conversations,
}: MessagingState): OutboxEntry | undefined {
  if (listSource !== 'server') return undefined;
  return outbox.find(({ state, conversationId }) => state === 'failed' && !conversations[conversationId]);
}

/** Returns whether the entry's message has replaced it, or is sent and on no screen. */
export function isEntryObsolete(entry: OutboxEntry, state: MessagingState): boolean {
  const { conversationId, clientId, confirmedSequence } = entry;
  const conversation = state.conversations[conversationId];
  const timeline = state.timelines[conversationId];
  const userId = conversation?.membership.userId;
  if (timeline?.messages.some((message) => message.clientId === clientId && message.senderId === userId))
    return true;

  if (confirmedSequence === null) return false;
  if (!timeline) return !state.openConversationIds.includes(conversationId);
  return !timeline.hasNewer && timeline.throughRevision >= confirmedSequence;
}
