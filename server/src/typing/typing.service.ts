import { Injectable } from '@nestjs/common';
import { createConversationNotFoundError, getActiveUserIds } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { Database } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';

@Injectable()
export class TypingService {
  constructor(
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly members: MembersRepository,
  ) {}

  /** Tells the other members. Nothing is stored: their apps expire the indicator. */
  async publishTyping(userId: string, conversationId: string): Promise<void> {
    const memberIds = getActiveUserIds(await this.members.findMembers(this.database, [conversationId]));
    if (!memberIds.includes(userId)) {
      throw createConversationNotFoundError(conversationId);
    }
    const recipientIds = memberIds.filter((memberId) => memberId !== userId);
    this.publisher.publishToUsers(recipientIds, 'typing:changed', { conversationId, userId });
  }
}
