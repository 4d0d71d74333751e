import { createEntry, type OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import type { Attachment, Conversation, Membership, Message } from '@/infrastructure/api/api.generated';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const { conversationId = 'conversation-1', sequence = 1 } = overrides;
  return {
    id: `${conversationId}-message-${sequence}`,
    conversationId,
    senderId: 'user-2',
    clientId: `${conversationId}-client-${sequence}`,
    kind: 'text',
    body: `Message ${sequence}`,
    attachmentId: null,
    attachment: null,
    lat: null,
    lng: null,
    placeLabel: null,
    replyToId: null,
    state: 'sent',
    editedAt: null,
    deletedAt: null,
    createdAt: CREATED_AT,
    sequence,
    revision: sequence,
    quote: null,
    mentions: [],
    reactions: [],
    forwarded: false,
    systemEvent: null,
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    conversationId: 'conversation-1',
    userId: 'user-1',
    role: 'member',
    muted: false,
    lastReadMessageId: null,
    joinedSequence: 1,
    lastDeliveredSequence: 0,
    lastReadSequence: 0,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const { id = 'conversation-1' } = overrides;
  return {
    id,
    orgId: 'organisation-1',
    type: 'direct',
    title: null,
    createdBy: 'user-1',
    createdAt: CREATED_AT,
    archived: false,
    archivedSince: null,
    archiveFolderId: null,
    lastMessageAt: CREATED_AT,
    peerId: 'user-2',
    memberCount: 2,
    revision: 0,
    membership: buildMembership({ conversationId: id }),
    deliveredSequence: 0,
    readSequence: 0,
    unreadCount: 0,
    unreadMentionCount: 0,
    lastMessage: null,
    ...overrides,
  };
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  const entry = createEntry('outbox-client-1', { conversationId: 'conversation-1', body: 'Pending message' });
  return { ...entry, createdAt: CREATED_AT, ...overrides };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'attachment-1',
    kind: 'document',
    source: 'device',
    fileName: 'SPA redline v7.pdf',
    mime: 'application/pdf',
    sizeBytes: 2_500_000,
    durationMs: null,
    width: null,
    height: null,
    waveform: null,
    thumbhash: null,
    storageKey: 'storage-key-1',
    sha256: '0'.repeat(64),
    ...overrides,
  };
}
