import { Module } from '@nestjs/common';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { ReceiptsController } from './receipts.controller.js';
import { ReceiptsGateway } from './receipts.gateway.js';
import { ReceiptsRepository } from './receipts.repository.js';
import { ReceiptsService } from './receipts.service.js';

@Module({
  imports: [ConversationStoreModule],
  controllers: [ReceiptsController],
  providers: [ReceiptsGateway, ReceiptsRepository, ReceiptsService],
})
export class ReceiptsModule {}
