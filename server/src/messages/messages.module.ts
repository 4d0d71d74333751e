import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { MessageActionsController } from './message-actions.controller.js';
import { MessageActionsService } from './message-actions.service.js';
import { MessageHistoryController } from './message-history.controller.js';
import { MessageHistoryRepository } from './message-history.repository.js';
import { MessageHistoryService } from './message-history.service.js';
import { MessageSendService } from './message-send.service.js';
import { MessagesGateway } from './messages.gateway.js';

@Module({
  imports: [AttachmentsModule, ConversationStoreModule],
  controllers: [MessageActionsController, MessageHistoryController],
  providers: [
    MessageActionsService,
    MessageHistoryRepository,
    MessageHistoryService,
    MessageSendService,
    MessagesGateway,
  ],
})
export class MessagesModule {}
