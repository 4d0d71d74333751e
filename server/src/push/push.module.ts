import { Module } from '@nestjs/common';
import { CallsModule } from '../calls/calls.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { CallPushService } from './call-push.service.js';
import { MessagePushService } from './message-push.service.js';
import { PushDeliveryService } from './push-delivery.service.js';
import { PushRegistrationService } from './push-registration.service.js';
import { PushController } from './push.controller.js';
import { PushRepository } from './push.repository.js';
import { RelaySender } from './relay.sender.js';
import { WebPushSender } from './web-push.sender.js';

@Module({
  imports: [CallsModule, ConversationStoreModule],
  controllers: [PushController],
  providers: [
    CallPushService,
    MessagePushService,
    PushDeliveryService,
    PushRegistrationService,
    PushRepository,
    RelaySender,
    WebPushSender,
  ],
  exports: [PushDeliveryService],
})
export class PushModule {}
