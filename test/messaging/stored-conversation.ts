import { createQuote } from '@/domains/messaging/message.rules';
import type { Conversation, Membership, Message, MessagePage } from '@/infrastructure/api/api.generated';

import { buildConversation, buildMembership } from './messaging.builders';

const DEFAULT_PAGE_SIZE = 50;

export interface PageQuery {
  limit?: number;
  after?: number;
  beforeSequence?: number;
  afterSequence?: number;
  aroundSequence?: number;
  fromTimestamp?: string;
}

type ConversationFields = Pick<
  Conversation,
  'id' | 'type' | 'title' | 'createdBy' | 'createdAt' | 'archived'
>;

/** The rows of one conversation, and each member's view of them as the server's API defines it. */
export class StoredConversation {
  revision = 0;
  readonly memberships = new Map<string, Membership>();
  /** By id, in sequence order. The stored messages have no `quote`, which depends on the reader. */
  readonly messages = new Map<string, Message>();

  constructor(readonly fields: ConversationFields) {}

  addMembers(userIds: string[]) {
    const { fields, memberships, revision } = this;
    const sequences = {
      joinedSequence: revision + 1,
      lastDeliveredSequence: revision,
      lastReadSequence: revision,
    };
    for (const userId of userIds.filter((id) => !memberships.has(id))) {
      memberships.set(userId, buildMembership({ conversationId: fields.id, userId, ...sequences }));
    }
  }

  viewMessage(reader: Membership, message: Message): Message {
    const quoted = this.messages.get(message.replyToId ?? '');
    if (!quoted || message.deletedAt || quoted.sequence < reader.joinedSequence) return { ...message };
    return { ...message, quote: createQuote(quoted) };
  }

  viewMessages(reader: Membership): Message[] {
    return [...this.messages.values()]
      .filter((message) => message.sequence >= reader.joinedSequence)
      .map((message) => this.viewMessage(reader, message));
  }

  viewWatermarks(reader: Membership) {
    const others = this.getOtherMembers(reader);
    const getLowest = (field: 'lastDeliveredSequence' | 'lastReadSequence') =>
      others.length === 0 ? 0 : Math.min(...others.map((membership) => membership[field]));
    return {
      deliveredSequence: getLowest('lastDeliveredSequence'),
      readSequence: getLowest('lastReadSequence'),
    };
  }

  viewSummary(reader: Membership): Conversation {
    const messages = this.viewMessages(reader);
    const unread = messages.filter(
      ({ sequence, senderId, kind, deletedAt }) =>
        sequence > reader.lastReadSequence && senderId !== reader.userId && kind !== 'system' && !deletedAt,
    );

    return buildConversation({
      ...this.fields,
      peerId: this.fields.type === 'direct' ? (this.getOtherMembers(reader)[0]?.userId ?? null) : null,
      memberCount: this.memberships.size,
      revision: this.revision,
      membership: { ...reader },
      ...this.viewWatermarks(reader),
      unreadCount: Math.min(unread.length, 1000),
      unreadMentionCount: unread.filter(({ mentions }) =>
        mentions.some(({ userId }) => userId === reader.userId),
      ).length,
      lastMessage: messages.at(-1) ?? null,
      lastMessageAt: messages.at(-1)?.createdAt ?? this.fields.createdAt,
    });
  }

  viewPage(reader: Membership, { limit = DEFAULT_PAGE_SIZE, after, ...position }: PageQuery): MessagePage {
    const messages = this.viewMessages(reader);
    const page = { nextCursor: null, hasOlder: false, throughRevision: this.revision };

    if (after !== undefined) {
      const changes = messages
        .filter(({ revision }) => revision > after)
        .sort((first, second) => first.revision - second.revision);
      const items = changes.slice(0, limit);
      const hasNewer = changes.length > limit;
      return {
        ...page,
        items,
        hasNewer,
        throughRevision: hasNewer ? (items.at(-1)?.revision ?? after) : this.revision,
      };
    }

    const [start, end] = getIndexRange(messages, position, limit);
    return {
      ...page,
      items: messages.slice(Math.max(start, 0), end),
      hasOlder: start > 0,
      hasNewer: end < messages.length,
    };
  }

  private getOtherMembers(reader: Membership) {
    return [...this.memberships.values()].filter((membership) => membership !== reader);
  }
}

function getIndexRange(messages: Message[], query: PageQuery, limit: number): [start: number, end: number] {
  const { beforeSequence = Infinity, afterSequence, aroundSequence, fromTimestamp } = query;
  const countBefore = (sequence: number) => messages.filter((message) => message.sequence < sequence).length;
  const getRangeFrom = (start: number): [number, number] => [start, start + limit];

  if (afterSequence !== undefined) return getRangeFrom(countBefore(afterSequence + 1));
  if (aroundSequence !== undefined) return getRangeFrom(countBefore(aroundSequence) - Math.floor(limit / 2));
  if (fromTimestamp !== undefined)
    return getRangeFrom(messages.filter(({ createdAt }) => createdAt < fromTimestamp).length);
  return getRangeFrom(countBefore(beforeSequence) - limit);
}
