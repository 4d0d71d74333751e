import { MessageBody, SubscribeMessage } from '@nestjs/websockets';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import type { Acknowledgement } from '../common/common.schemas.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import { receiptPayloadSchema, type ReceiptPayload } from './receipts.schemas.js';
import { ReceiptsService } from './receipts.service.js';

@RealtimeGateway()
@AllowRoles('member')
export class ReceiptsGateway {
  constructor(private readonly receiptsService: ReceiptsService) {}

  @SubscribeMessage('message:delivered')
  async markDelivered(
    @CurrentCaller() caller: Caller,
    @MessageBody({ schema: receiptPayloadSchema }) payload: ReceiptPayload,
  ): Promise<Acknowledgement> {
    await this.receiptsService.recordReceipt({ userId: caller.userId, state: 'delivered', ...payload });
    return { ok: true };
  }

  @SubscribeMessage('message:read')
  async markRead(
    @CurrentCaller() caller: Caller,
    @MessageBody({ schema: receiptPayloadSchema }) payload: ReceiptPayload,
  ): Promise<Acknowledgement> {
    await this.receiptsService.recordReceipt({ userId: caller.userId, state: 'read', ...payload });
    return { ok: true };
  }
}
