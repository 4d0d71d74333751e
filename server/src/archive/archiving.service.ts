import { Injectable } from '@nestjs/common';
import type { UserActor } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { ConversationWriter } from '../conversation-store/conversation-writer.js';
import type { ArchivingState } from './folder.schemas.js';
import { FoldersRepository } from './folders.repository.js';

@Injectable()
export class ArchivingService {
  constructor(
    private readonly auditLog: AuditLogService,
    private readonly foldersRepository: FoldersRepository,
    private readonly writer: ConversationWriter,
  ) {}

  /** A request that changes nothing leaves no system message, entry or audit event. */
  async setArchiving(actor: UserActor, conversationId: string, enabled: boolean): Promise<ArchivingState> {
    await this.writer.changeConversation(conversationId, async (conversation, transaction) => {
      if (conversation.initialState.archived === enabled) {
        return;
      }
      if (enabled) {
        conversation.enableArchiving(actor.userId, { automatic: false });
      } else {
        conversation.disableArchiving(actor.userId);
      }
      const name = await this.foldersRepository.getConversationName(transaction, conversationId);
      await this.auditLog.recordEvent(transaction, actor, {
        type: 'archiving_changed',
        conversation: { id: conversationId, name },
        enabled,
      });
    });
    return this.foldersRepository.getArchivingState(conversationId);
  }
}
