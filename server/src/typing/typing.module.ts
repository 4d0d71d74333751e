import { Module } from '@nestjs/common';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { TypingGateway } from './typing.gateway.js';
import { TypingService } from './typing.service.js';

@Module({
  imports: [ConversationStoreModule],
  providers: [TypingGateway, TypingService],
})
export class TypingModule {}
