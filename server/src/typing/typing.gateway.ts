import { MessageBody, SubscribeMessage } from '@nestjs/websockets';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import type { Acknowledgement } from '../common/common.schemas.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import { typingPayloadSchema, type TypingPayload } from './typing.schemas.js';
import { TypingService } from './typing.service.js';

@RealtimeGateway()
@AllowRoles('member')
export class TypingGateway {
  constructor(private readonly typingService: TypingService) {}

  @SubscribeMessage('typing:set')
  async setTyping(
    @CurrentCaller() caller: Caller,
    @MessageBody({ schema: typingPayloadSchema }) payload: TypingPayload,
  ): Promise<Acknowledgement> {
    await this.typingService.publishTyping(caller.userId, payload.conversationId);
    return { ok: true };
  }
}
