import { Logger } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import type { JanusHandle } from '../janus/janus-handle.js';
import type { JanusSession } from '../janus/janus-session.js';
import type { IceCandidate, JanusMessage } from '../janus/janus.schemas.js';
import { describeError } from '../logging/describe-error.js';
import type { ServerEventName, ServerEvents } from '../realtime/realtime-events.schemas.js';
import { applyAudioEvent, INITIAL_AUDIO_STATE } from './audio-activity.js';
import type { ConferenceConnection } from './conferences.repository.js';
import { linkNameSchema, type LinkName } from './conferences.schemas.js';
import {
  audioBridgeEventSchema,
  subscriberEventSchema,
  videoRoomEventSchema,
} from './plugin-events.schemas.js';
import { VideoSubscription } from './video-subscription.js';

const logger = new Logger('Conferences');

/** Sends an event to the participant's socket. */
type PublishEvent = <Name extends ServerEventName>(event: Name, payload: ServerEvents[Name]) => void;

/** One connection generation of a participant in Janus: a handle for each of the device's peer connections. */
export class ParticipantSession {
  readonly subscription: VideoSubscription;

  /** Janus applies concurrent requests in any order. */
  private readonly enqueueMuteChange = pLimit(1);
  private audioState = INITIAL_AUDIO_STATE;
  private isMuted: boolean;

  private constructor(
    readonly connection: ConferenceConnection,
    readonly janusSession: JanusSession,
    private readonly handles: Record<LinkName, JanusHandle>,
    private readonly publishEvent: PublishEvent,
  ) {
    const { callId, generation, roomId, media } = connection;
    this.isMuted = !media.isMicrophoneOn;
    this.subscription = new VideoSubscription(handles.subscriber, roomId, {
      onOffer: (offer) => publishEvent('conference:offer', { callId, generation, ...offer }),
      onFailed: (error) => this.handleFailure(error),
    });
    janusSession.onEvent((event) => this.handleEvent(event));
  }

  static async create(
    connection: ConferenceConnection,
    janusSession: JanusSession,
    publishEvent: PublishEvent,
  ): Promise<ParticipantSession> {
    const [audio, publisher, subscriber] = await Promise.all([
      janusSession.attachPlugin('janus.plugin.audiobridge'),
      janusSession.attachPlugin('janus.plugin.videoroom'),
      janusSession.attachPlugin('janus.plugin.videoroom'),
    ]);
    return new ParticipantSession(connection, janusSession, { audio, publisher, subscriber }, publishEvent);
  }

  /** Returns the answer to `audioSdp`. Everyone joins as a publisher, since only publishers learn of the others. */
  async joinRooms(audioSdp: string): Promise<string> {
    const join = { request: 'join', room: this.connection.roomId, id: String(this.connection.generation) };
    const [answerSdp] = await Promise.all([
      this.handles.audio.sendOffer({ ...join, muted: this.isMuted }, audioSdp),
      this.handles.publisher.sendMessage({ ...join, ptype: 'publisher' }),
    ]);
    return answerSdp;
  }

  /** Returns the answer to `videoSdp`. */
  publishVideo(videoSdp: string): Promise<string> {
    return this.handles.publisher.sendOffer({ request: 'publish' }, videoSdp);
  }

  addCandidate(linkName: LinkName, candidate: IceCandidate): Promise<void> {
    return this.handles[linkName].sendCandidate(candidate);
  }

  /** The mixer discards a muted participant's audio, whatever their device sends. */
  setMuted(muted: boolean): void {
    if (muted !== this.isMuted) {
      this.isMuted = muted;
      this.enqueueMuteChange(() => this.handles.audio.sendMessage({ request: 'configure', muted })).catch(
        (error: unknown) => this.handleFailure(error),
      );
    }
  }

  private handleEvent({ janus, sender, plugindata }: JanusMessage): void {
    if (janus === 'hangup') {
      this.handleHangup(sender);
    } else if (plugindata && sender === this.handles.audio.id) {
      this.updateAudioState(plugindata.data);
    } else if (plugindata && sender === this.handles.publisher.id) {
      this.subscription.applyRoomEvent(videoRoomEventSchema.parse(plugindata.data));
    } else if (plugindata && sender === this.handles.subscriber.id) {
      this.subscription.applySubscriberEvent(subscriberEventSchema.parse(plugindata.data));
    } else if (janus === 'webrtcup' && sender === this.handles.subscriber.id) {
      this.subscription.handleConnected();
    }
  }

  private handleHangup(handleId: number | undefined): void {
    const { callId, generation } = this.connection;
    const linkName = linkNameSchema.options.find((name) => this.handles[name].id === handleId);
    this.janusSession.destroy();
    this.publishEvent('conference:interrupted', { callId, generation, linkName });
  }

  private updateAudioState(eventData: unknown): void {
    const { callId, generation } = this.connection;
    const state = applyAudioEvent(this.audioState, audioBridgeEventSchema.parse(eventData));
    if (!isDeepStrictEqual(state, this.audioState)) {
      this.audioState = state;
      this.publishEvent('conference:audio-changed', { callId, generation, ...state });
    }
  }

  /** After a failure the state in Janus is unknown, so the device must connect again. */
  private handleFailure(error: unknown): void {
    if (this.janusSession.isOpen) {
      logger.warn(`aborting a session of call ${this.connection.callId}: ${describeError(error)}`);
      this.janusSession.abort();
    }
  }
}
