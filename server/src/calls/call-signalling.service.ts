import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Clock } from '../common/clock.js';
import { ConferenceRoomsService } from '../conferences/conference-rooms.service.js';
import { Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import type {
  ConnectResult,
  HeartbeatResult,
  MediaPayload,
  MediaResult,
  Signal,
} from './call-socket.schemas.js';
import { LEASE_DURATION_MS } from './call-state-machine.js';
import { CallWriter } from './call-writer.js';
import type { Call, MediaState } from './calls.schemas.js';
import { createIceServers } from './ice-servers.js';
import { createCallNotFoundError } from './stored-call.js';

function getMediaResult(call: Call, userId: string, requestedMedia: MediaState): MediaResult {
  const storedMedia = call.participants.find((participant) => participant.userId === userId)?.media;
  return { ok: true, isVideoRefused: storedMedia?.videoSource !== requestedMedia.videoSource };
}

/** Binds a joined participant to a socket, keeps their lease and relays their WebRTC signals. */
@Injectable()
export class CallSignallingService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly publisher: RealtimePublisher,
    private readonly conferenceRooms: ConferenceRoomsService,
    private readonly writer: CallWriter,
    private readonly participantsRepository: CallParticipantsRepository,
  ) {}

  /** Connecting and reconnecting are the same: the device gets a new generation and rebuilds its media. */
  async connectParticipant(caller: Caller, socketId: string, payload: MediaPayload): Promise<ConnectResult> {
    const { callId, media, appliedRevision } = payload;
    const call = await this.writer.changeCall(callId, (machine) => {
      machine.connect(caller, socketId, media, appliedRevision);
      if (machine.call.transport === 'conference' && !this.conferenceRooms.isAvailable) {
        throw new ApiError('service_unavailable', `the conference server of call ${callId} is unavailable`);
      }
    });
    const iceServers = createIceServers(this.config.turn, caller.userId, this.clock.now());
    return { ...getMediaResult(call, caller.userId, media), call, generation: call.revision, iceServers };
  }

  async setMedia(caller: Caller, { callId, media, appliedRevision }: MediaPayload): Promise<MediaResult> {
    const call = await this.writer.changeCall(callId, (machine) =>
      machine.setMedia(caller, media, appliedRevision),
    );
    return getMediaResult(call, caller.userId, media);
  }

  async renewLease(socketId: string, callId: string): Promise<HeartbeatResult> {
    const expiresAt = this.clock.getOffsetTime(LEASE_DURATION_MS);
    const revision = await this.participantsRepository.renewLease(callId, socketId, expiresAt);
    if (revision === null) {
      throw createCallNotFoundError(callId);
    }
    return { ok: true, revision };
  }

  /** A signal for a generation that has ended is dropped: the sender's next `call:updated` tells it why. */
  async relaySignal(socketId: string, signal: Signal): Promise<void> {
    const connections = await this.participantsRepository.findConnections(signal.callId);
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
