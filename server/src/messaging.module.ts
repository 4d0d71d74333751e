import { Module } from '@nestjs/common';
import { ConversationsModule } from './conversations/conversations.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { ReceiptsModule } from './receipts/receipts.module.js';
import { SearchModule } from './search/search.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TypingModule } from './typing/typing.module.js';

@Module({
  imports: [ConversationsModule, MessagesModule, ReceiptsModule, SearchModule, SyncModule, TypingModule],
})
export class MessagingModule {}
