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
    private readonly leasesService: PresenceLeasesService,
    private readonly subscriptionsService: PresenceSubscriptionsService,
  ) {}

  handleConnection(socket: RealtimeSocket): void {
    this.leasesService.holdLease(socket, 'online');
  }

  handleDisconnect(socket: RealtimeSocket): void {
    this.leasesService.releaseLease(socket);
    this.subscriptionsService.unsubscribeSocket(socket);
  }

  @SubscribeMessage('presence:set')
  setPresence(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: setPresencePayloadSchema }) payload: SetPresencePayload,
  ): Acknowledgement {
    this.leasesService.holdLease(socket, payload.presence);
    return { ok: true };
  }

  @SubscribeMessage('presence:subscribe')
  async subscribeToPresence(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: subscribePresencePayloadSchema }) payload: SubscribePresencePayload,
  ): Promise<SubscribePresenceResult> {
    return { ok: true, items: await this.subscriptionsService.subscribeSocket(socket, payload.userIds) };
  }
}
