import { Injectable } from '@nestjs/common';
import { BatchQueue } from '../conversation-store/batch-queue.js';
import { getDeliveryState } from '../conversation-store/delivery-progress.js';
import { canReadMessage } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { MessagesRepository } from '../conversation-store/messages.repository.js';
import { assertMessageAuthor, createMessageNotFoundError } from '../conversation-store/stored-message.js';
import { WatermarkPublisher } from '../conversation-store/watermark.publisher.js';
import { Database } from '../database/database.js';
import type { ApiError } from '../errors/api-error.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { ReceiptsRepository, type ReceiptRequest } from './receipts.repository.js';
import type { ReceiptList } from './receipts.schemas.js';

@Injectable()
export class ReceiptsService {
  private readonly queue = new BatchQueue<ReceiptRequest, undefined>((requests) =>
    this.commitBatch(requests),
  );

  constructor(
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly watermarkPublisher: WatermarkPublisher,
    private readonly repository: ReceiptsRepository,
    private readonly membersRepository: MembersRepository,
    private readonly messagesRepository: MessagesRepository,
  ) {}

  /** Marks the message and all before it. Receipts take no revision, so they need no conversation lock. */
  recordReceipt(request: ReceiptRequest): Promise<void> {
    return this.queue.enqueueRequest(request);
  }

  /** Returns each recipient's delivery state. `userId` must be the message's author. */
  async listReceipts(userId: string, messageId: string): Promise<ReceiptList> {
    const message = await this.messagesRepository.getReadableMessage(this.database, userId, messageId);
    assertMessageAuthor(message, userId);
    const memberUsers = await this.membersRepository.findMemberUsers(this.database, message.conversationId);
    const items = memberUsers
      .filter(({ member }) => member.userId !== userId && canReadMessage(member, message))
      .map(({ member, user }) => ({
        user,
        state: getDeliveryState(message.sequence, {
          deliveredSequence: member.lastDeliveredSequence,
          readSequence: member.lastReadSequence,
        }),
      }));
    return { items, nextCursor: null };
  }

  private async commitBatch(requests: ReceiptRequest[]): Promise<(ApiError | undefined)[]> {
    const sequences = await this.repository.findSequences(requests);
    const receipts = requests.map((request, index) => {
      const sequence = sequences[index];
      return sequence ? { sequence, ...request } : null;
    });
    const advancedMembers = await this.repository.advanceWatermarks(
      receipts.filter((receipt) => receipt !== null),
    );
    for (const member of advancedMembers) {
      this.watermarkPublisher.recordMemberChange(member);
      if (member.newReadMessageId && member.newReadSequence > member.lastReadSequence) {
        this.publisher.publishToUsers([member.userId], 'conversation:read', {
          conversationId: member.conversationId,
          lastReadSequence: member.newReadSequence,
          lastReadMessageId: member.newReadMessageId,
        });
      }
    }
    return requests.map((request, index) =>
      receipts[index] ? undefined : createMessageNotFoundError(request.messageId),
    );
  }
}
