import type {
  Call,
  CallEndReason,
  CallMediaState,
  CallParticipant,
} from '@/infrastructure/api/api.generated';

import { buildApiError } from '../account.builders';
import type { BackendHost } from '../messaging/mount-backend';

/** Simulates the server and the other participants of one call for one device of `userId`. */
export class CallBackend {
  constructor(
    private readonly host: BackendHost,
    userId: string,
    public call: Call,
  ) {
    host.handle('get', '/calls/running', () => ({ items: [], nextCursor: null }));
    host.handle('post', '/calls', () => this.updateParticipant(userId, { state: 'joined' }));
    host.handle('post', '/calls/{id}/answer', () => this.answer(userId));
    host.handle('post', '/calls/{id}/decline', () => this.endCall('declined'));
    host.handle('post', '/calls/{id}/leave', () => this.endCall('completed'));
    host.realtime.handle('call:heartbeat', () => ({ ok: true, revision: this.call.revision }));
    host.realtime.handle('call:connect', ({ media }) => {
      if (this.call.endedAt !== null) throw buildApiError('not_found');
      const generation = this.call.revision + 1;
      const result = this.setMedia(userId, media, { generation });
      return { ...result, call: this.call, generation, iceServers: [] };
    });
    host.realtime.handle('call:media', ({ media }) => this.setMedia(userId, media));
    host.realtime.handle('conference:join', () => ({ ok: true, sdp: 'answer-sdp' }));
    host.realtime.handle('conference:publish', () => ({ ok: true, sdp: 'answer-sdp' }));
    host.realtime.handle('call:signal', ({ senderGeneration, recipientGeneration, message, ...signal }) => {
      if (message.type === 'offer') {
        host.realtime.publish('call:signal', {
          ...signal,
          senderGeneration: recipientGeneration,
          recipientGeneration: senderGeneration,
          message: { type: 'answer', sdp: 'answer-sdp' },
        });
      }
      return { ok: true };
    });
  }

  ring() {
    this.host.realtime.publish('call:ring', this.call);
  }

  answer(userId: string) {
    this.call = { ...this.call, state: 'connected' };
    return this.updateParticipant(userId, { state: 'joined', ringTimeoutMs: null });
  }

  /** A null `userId` selects the phones. */
  updateParticipant(userId: string | null, changes: Partial<CallParticipant>) {
    const participants = this.call.participants.map((participant) =>
      participant.userId === userId ? { ...participant, ...changes } : participant,
    );
    this.call = { ...this.call, participants, revision: this.call.revision + 1 };
    this.host.realtime.publish('call:updated', this.call);
    return this.call;
  }

  muteParticipant(userId: string) {
    return this.updateParticipant(userId, { hostMuteRevision: this.call.revision + 1 });
  }

  endCall(endReason: CallEndReason) {
    const { participants, revision, startedAt } = this.call;
    this.call = {
      ...this.call,
      state: 'ended',
      endReason,
      endedAt: startedAt,
      revision: revision + 1,
      participants: participants.map((participant) => ({ ...participant, state: 'left', generation: null })),
    };
    this.host.realtime.publish('call:ended', this.call);
    return this.call;
  }

  private setMedia(userId: string, media: CallMediaState, changes: Partial<CallParticipant> = {}) {
    const otherSenders = this.call.participants.filter(
      (participant) => participant.userId !== userId && participant.media.videoSource !== 'none',
    );
    const videoSource = otherSenders.length < this.call.maxVideoCount ? media.videoSource : 'none';
    this.updateParticipant(userId, { ...changes, media: { ...media, videoSource } });
    return { ok: true, isVideoRefused: videoSource !== media.videoSource } as const;
  }
}
