import type { ErrorCode, Mention, Quote, SendMessagePayload } from '@/infrastructure/api/api.generated';

import type { MessagingState } from '../messaging.store';

const PENDING_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export interface OutboxEntry {
  clientId: string;
  conversationId: string;
  kind: SendMessagePayload['kind'];
  body: string;
  mentions: Mention[];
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

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.confirmedSequence === null;
}

/** The entries that satisfy this form a conversation's sending order; any other entry blocks nothing. */
export function isReadyToSend(entry: OutboxEntry): boolean {
  return entry.state === 'pending' && isUnsent(entry);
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
  const { conversationId, clientId, kind, body, mentions, quote, forwardedFromId } = entry;
  return {
    conversationId,
    clientId,
    kind,
    body,
    mentions,
    replyToId: quote?.id,
    forwardedFromId: forwardedFromId ?? undefined,
  };
}

/** Returns whether the entry's message has replaced it, or no screen could show it any more. */
export function isEntryObsolete(entry: OutboxEntry, state: MessagingState): boolean {
  const { conversationId, clientId, confirmedSequence } = entry;
  const conversation = state.conversations[conversationId];
  const timeline = state.timelines[conversationId];
  const userId = conversation?.membership.userId;
  if (timeline?.messages.some((message) => message.clientId === clientId && message.senderId === userId))
    return true;

  if (confirmedSequence === null)
    return entry.state === 'failed' && state.listSource === 'server' && !conversation;
  if (!timeline) return !state.openConversationIds.includes(conversationId);
  return !timeline.hasNewer && timeline.throughRevision >= confirmedSequence;
}
