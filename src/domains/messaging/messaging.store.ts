import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Conversation, Mention, Message, Quote } from '@/infrastructure/api/api.generated';

import type { ReadPosition } from './conversations/conversation.rules';
import type { MentionText } from './mention.rules';
import type { OutboxEntry } from './outbox/outbox.rules';
import type { Timeline } from './timeline/timeline.rules';

export interface Draft {
  body: string;
  mentions: Mention[];
  quote: Quote | null;
}

/** The text that is to replace that of `message`. */
export interface MessageEdit extends MentionText {
  message: Message;
}

/**
 * Every record is keyed by conversation id. It is one store so that related changes, such as an outbox entry
 * becoming a message, reach the screen in one render.
 */
export interface MessagingState {
  /** A summary's `revision` is a cursor: everything but its preview is exact as of that revision. */
  conversations: Record<string, Conversation>;
  /** Where the conversation list came from; null until the cache or the server has supplied one. */
  listSource: 'cache' | 'server' | null;
  syncError: Error | null;
  /** The server's time minus this device's, as of the latest sync. */
  serverClockOffsetMs: number;
  /** The summaries to refetch. The count reveals an invalidation that occurs during the refetch. */
  invalidationCounts: Record<string, number>;
  /** Advances on each change that has no revision (removal, mute, read), to reject the responses in flight. */
  epochs: Record<string, number>;
  timelines: Record<string, Timeline>;
  timelineErrors: Record<string, Error>;
  /** One element for each mounted view of a timeline. */
  openConversationIds: string[];
  /** In sending order. */
  outbox: OutboxEntry[];
  /** Read positions that the server has not acknowledged. */
  pendingReads: Record<string, ReadPosition>;
  drafts: Record<string, Draft>;
  /** The edit that the composer shows instead of the draft. */
  openEdits: Record<string, MessageEdit>;
  /** Edits whose request failed, until their message is edited again. */
  failedEdits: Record<string, MessageEdit[]>;
  typingUserIds: Record<string, string[]>;
}

export type MessagingStore = StoreApi<MessagingState>;

export function createMessagingStore(): MessagingStore {
  return createStore<MessagingState>(() => ({
    conversations: {},
    listSource: null,
    syncError: null,
    serverClockOffsetMs: 0,
    invalidationCounts: {},
    epochs: {},
    timelines: {},
    timelineErrors: {},
    openConversationIds: [],
    outbox: [],
    pendingReads: {},
    drafts: {},
    openEdits: {},
    failedEdits: {},
    typingUserIds: {},
  }));
}
