import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import { AllowRoles } from '../access/access.decorators.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { MessageSendService } from './message-send.service.js';
import {
  sendMessagePayloadSchema,
  type SendMessagePayload,
  type SendMessageResult,
} from './messages.schemas.js';

@RealtimeGateway()
@AllowRoles('member')
export class MessagesGateway {
  constructor(private readonly sendService: MessageSendService) {}

  @SubscribeMessage('message:send')
  async sendMessage(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: sendMessagePayloadSchema }) payload: SendMessagePayload,
  ): Promise<SendMessageResult> {
    const request = { senderId: socket.data.caller.userId, originSocketId: socket.id, ...payload };
    return { ok: true, message: await this.sendService.sendMessage(request) };
  }
}
