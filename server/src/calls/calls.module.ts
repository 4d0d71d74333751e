import { Module } from '@nestjs/common';
import { ConferencesModule } from '../conferences/conferences.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { DialPlanModule } from '../telephony/dial-plan.module.js';
import { UsersModule } from '../users/users.module.js';
import { CallEvents } from './call-events.js';
import { CallHistoryController } from './call-history.controller.js';
import { CallHistoryRepository } from './call-history.repository.js';
import { CallHistoryService } from './call-history.service.js';
import { CallHostController } from './call-host.controller.js';
import { CallHostService } from './call-host.service.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import { CallSignallingService } from './call-signalling.service.js';
import { CallTimeoutService } from './call-timeout.service.js';
import { CallWriter } from './call-writer.js';
import { CallsController } from './calls.controller.js';
import { CallsGateway } from './calls.gateway.js';
import { CallsRepository } from './calls.repository.js';
import { CallsService } from './calls.service.js';
import { PhoneCallsService } from './phone-calls.service.js';

@Module({
  imports: [ConferencesModule, ConversationStoreModule, ConversationsModule, DialPlanModule, UsersModule],
  // The history comes first, so that GET /calls/:id does not match /calls/missed.
  controllers: [CallHistoryController, CallsController, CallHostController],
  providers: [
    CallEvents,
    CallHistoryRepository,
    CallHistoryService,
    CallHostService,
    CallParticipantsRepository,
    CallSignallingService,
    CallTimeoutService,
    CallWriter,
    CallsGateway,
    CallsRepository,
    CallsService,
    PhoneCallsService,
  ],
  exports: [CallEvents, CallsService, PhoneCallsService],
})
export class CallsModule {}
