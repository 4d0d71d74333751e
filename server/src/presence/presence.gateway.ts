import {
  ConnectedSocket,
  MessageBody,
  SubscribeMessage,
  type OnGatewayConnection,
  type OnGatewayDisconnect,
} from '@nestjs/websockets';
import { AllowSignedIn } from '../access/access.decorators.js';
import type { Acknowledgement } from '../common/common.schemas.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { PresenceLeasesService } from './presence-leases.service.js';
import { PresenceSubscriptionsService } from './presence-subscriptions.service.js';
import {
  setPresencePayloadSchema,
  subscribePresencePayloadSchema,
  type SetPresencePayload,
  type SubscribePresencePayload,
  type SubscribePresenceResult,
} from './presence.schemas.js';

@RealtimeGateway()
@AllowSignedIn()
export class PresenceGateway implements OnGatewayConnection, OnGatewayDisconnect {
  constructor(
    private readonly leases: PresenceLeasesService,
    private readonly subscriptions: PresenceSubscriptionsService,
  ) {}

  handleConnection(socket: RealtimeSocket): void {
    this.leases.holdLease(socket, 'online');
  }

  handleDisconnect(socket: RealtimeSocket): void {
    this.leases.releaseLease(socket);
    this.subscriptions.unsubscribeSocket(socket);
  }

  @SubscribeMessage('presence:set')
  setPresence(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: setPresencePayloadSchema }) payload: SetPresencePayload,
  ): Acknowledgement {
    this.leases.holdLease(socket, payload.presence);
    return { ok: true };
  }

  @SubscribeMessage('presence:subscribe')
  async subscribeToPresence(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: subscribePresencePayloadSchema }) payload: SubscribePresencePayload,
  ): Promise<SubscribePresenceResult> {
    return { ok: true, items: await this.subscriptions.subscribeSocket(socket, payload.userIds) };
  }
}
