import { Injectable } from '@nestjs/common';
import { SECOND_MS } from '../common/clock.js';
import { createConversationNotFoundError, getActiveUserIds } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { Database } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';

const MIN_PUBLISH_INTERVAL_MS = SECOND_MS;

@Injectable()
export class TypingService {
  private readonly throttledUserIds = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly membersRepository: MembersRepository,
  ) {}

  /** Publishes `typing:changed` to the other members. Nothing is stored: their apps expire the indicator. */
  async publishTyping(userId: string, conversationId: string): Promise<void> {
    // Each event takes a query and a packet for every member, so the socket rate limit is too high for it.
    if (this.throttledUserIds.has(userId)) {
      return;
    }
    this.throttledUserIds.add(userId);
    setTimeout(() => this.throttledUserIds.delete(userId), MIN_PUBLISH_INTERVAL_MS).unref();

    const memberIds = getActiveUserIds(
      await this.membersRepository.findMembers(this.database, [conversationId]),
    );
    if (!memberIds.includes(userId)) {
      throw createConversationNotFoundError(conversationId);
    }
    const recipientIds = memberIds.filter((memberId) => memberId !== userId);
    this.publisher.publishToUsers(recipientIds, 'typing:changed', { conversationId, userId });
  }
}
