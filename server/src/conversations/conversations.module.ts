import { Module } from '@nestjs/common';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { UsersModule } from '../users/users.module.js';
import { ConversationManagementController } from './conversation-management.controller.js';
import { ConversationManagementRepository } from './conversation-management.repository.js';
import { ConversationManagementService } from './conversation-management.service.js';
import { ConversationsController } from './conversations.controller.js';
import { ConversationsRepository } from './conversations.repository.js';
import { ConversationsService } from './conversations.service.js';
import { GroupEditor } from './group-editor.js';

@Module({
  imports: [ConversationStoreModule, UsersModule],
  controllers: [ConversationsController, ConversationManagementController],
  providers: [
    ConversationManagementRepository,
    ConversationManagementService,
    ConversationsRepository,
    ConversationsService,
    GroupEditor,
  ],
  exports: [ConversationManagementService, GroupEditor],
})
export class ConversationsModule {}
