import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Clock } from '../common/clock.js';
import { Config } from '../config/config.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import type { ConnectResult, HeartbeatResult, MediaPayload, Signal } from './call-socket.schemas.js';
import { LEASE_DURATION_MS } from './call-state-machine.js';
import { CallWriter } from './call-writer.js';
import { createIceServers } from './ice-servers.js';
import { createCallNotFoundError } from './stored-call.js';

/** Binds a joined participant to a socket, keeps their lease and relays their WebRTC signals. */
@Injectable()
export class CallSignallingService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly publisher: RealtimePublisher,
    private readonly writer: CallWriter,
    private readonly participants: CallParticipantsRepository,
  ) {}

  /** Connecting and reconnecting are the same: the device gets a new generation and rebuilds its media. */
  async connectParticipant(caller: Caller, socketId: string, payload: MediaPayload): Promise<ConnectResult> {
    const call = await this.writer.changeCall(payload.callId, (machine) =>
      machine.connect(caller, socketId, payload.media),
    );
    const iceServers = createIceServers(this.config.turn, caller.userId, this.clock.now());
    return { ok: true, call, generation: call.revision, iceServers };
  }

  async setMedia(caller: Caller, { callId, media }: MediaPayload): Promise<void> {
    await this.writer.changeCall(callId, (machine) => machine.setMedia(caller, media));
  }

  async renewLease(socketId: string, callId: string): Promise<HeartbeatResult> {
    const expiresAt = this.clock.getOffsetTime(LEASE_DURATION_MS);
    const revision = await this.participants.renewLease(callId, socketId, expiresAt);
    if (revision === null) {
      throw createCallNotFoundError(callId);
    }
    return { ok: true, revision };
  }

  /** A signal for a generation that has ended is dropped: the sender's next `call:updated` tells it why. */
  async relaySignal(socketId: string, signal: Signal): Promise<void> {
    const connections = await this.participants.findConnections(signal.callId);
    const sender = connections.find(({ generation }) => generation === signal.senderGeneration);
    if (sender?.socketId !== socketId) {
      throw createCallNotFoundError(signal.callId);
    }
    const recipient = connections.find(({ generation }) => generation === signal.recipientGeneration);
    if (recipient) {
      this.publisher.publishToSocketId(recipient.socketId, 'call:signal', signal);
    }
  }
}
