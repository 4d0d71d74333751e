import { ConnectedSocket, MessageBody, SubscribeMessage } from '@nestjs/websockets';
import { AllowRoles, CurrentCaller } from '../access/access.decorators.js';
import type { Caller } from '../access/caller.js';
import type { Acknowledgement } from '../common/common.schemas.js';
import { RealtimeGateway } from '../realtime/realtime-gateway.decorator.js';
import type { RealtimeSocket } from '../realtime/realtime.server.js';
import { CallSignallingService } from './call-signalling.service.js';
import {
  callReferenceSchema,
  invitePayloadSchema,
  mediaPayloadSchema,
  signalSchema,
  type CallReference,
  type ConnectResult,
  type HeartbeatResult,
  type InvitePayload,
  type MediaPayload,
  type MediaResult,
  type Signal,
} from './call-socket.schemas.js';
import { CallsService } from './calls.service.js';

@RealtimeGateway()
@AllowRoles('member')
export class CallsGateway {
  constructor(
    private readonly calls: CallsService,
    private readonly signalling: CallSignallingService,
  ) {}

  @SubscribeMessage('call:invite')
  async inviteUser(
    @CurrentCaller() caller: Caller,
    @MessageBody({ schema: invitePayloadSchema }) payload: InvitePayload,
  ): Promise<Acknowledgement> {
    await this.calls.inviteUser(caller, payload.callId, payload.userId);
    return { ok: true };
  }

  @SubscribeMessage('call:connect')
  connectParticipant(
    @CurrentCaller() caller: Caller,
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: mediaPayloadSchema }) payload: MediaPayload,
  ): Promise<ConnectResult> {
    return this.signalling.connectParticipant(caller, socket.id, payload);
  }

  @SubscribeMessage('call:media')
  setMedia(
    @CurrentCaller() caller: Caller,
    @MessageBody({ schema: mediaPayloadSchema }) payload: MediaPayload,
  ): Promise<MediaResult> {
    return this.signalling.setMedia(caller, payload);
  }

  @SubscribeMessage('call:heartbeat')
  renewLease(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: callReferenceSchema }) payload: CallReference,
  ): Promise<HeartbeatResult> {
    return this.signalling.renewLease(socket.id, payload.callId);
  }

  @SubscribeMessage('call:signal')
  async relaySignal(
    @ConnectedSocket() socket: RealtimeSocket,
    @MessageBody({ schema: signalSchema }) signal: Signal,
  ): Promise<Acknowledgement> {
    await this.signalling.relaySignal(socket.id, signal);
    return { ok: true };
  }
}
