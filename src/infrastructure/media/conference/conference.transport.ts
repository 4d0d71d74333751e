import { isEqual } from 'es-toolkit/predicate';
import { createStore } from 'zustand';

import type {
  Call,
  ConferenceLinkName,
  SelectedVideo,
  ServerEvents,
} from '@/infrastructure/api/api.generated';
import type { Observable } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { LocalTracks, MediaTransport, RemoteMedia } from '../media.types';
import type { Track, Transceiver } from '../webrtc.types';
import { ConferenceLink } from './conference.link';
import type { ConferenceContext, VideoLayers } from './conference.types';
import { VideoPublisher } from './video.publisher';
import { VideoSubscriber } from './video.subscriber';

type ConferenceEvent = Extract<keyof ServerEvents, `conference:${string}`>;

export interface ConferenceTransportOptions extends Omit<ConferenceContext, 'reference'> {
  call: Call;
  /** This device's connection generation. */
  generation: number;
  localTracks: LocalTracks;
  videoLayers: Observable<VideoLayers>;
  canReceiveVideo: boolean;
}

/** Exchanges media with the organisation's conference server, which mixes the voices and forwards the videos. */
export class ConferenceTransport implements MediaTransport {
  readonly remoteMedia = createStore<ReadonlyMap<string, RemoteMedia>>(() => new Map());

  private readonly context: ConferenceContext;
  private readonly audioLink: ConferenceLink;
  private readonly audioSender: Transceiver['sender'];
  private readonly publisher: VideoPublisher;
  private readonly subscriber: VideoSubscriber;
  /** Starts with the join, before which the server refuses every other request. */
  private readonly operations = new SerialQueue();
  private readonly cleanups: (() => void)[] = [];
  private call: Call;
  private localTracks: LocalTracks;
  private connectedGenerations: number[] = [];
  private speakingGenerations: number[] = [];
  private isClosed = false;

  constructor(private readonly options: ConferenceTransportOptions) {
    const { call, generation, localTracks, videoLayers } = options;
    this.call = call;
    this.localTracks = localTracks;
    this.context = {
      ...options,
      reference: { callId: call.id, generation },
      onFailed: (error, linkName) => this.handleFailure(error, linkName),
    };
    this.publisher = new VideoPublisher(this.context);
    this.subscriber = new VideoSubscriber(this.context, () => this.publishRemoteMedia());
    this.audioLink = new ConferenceLink(this.context, 'audio');

    const { connection } = this.audioLink;
    this.audioSender = connection.addTransceiver('audio', { direction: 'sendrecv' }).sender;
    connection.addEventListener('track', ({ track }) => track && this.playAudio(track));
    connection.addEventListener('connectionstatechange', () => this.publishRemoteMedia());
    this.cleanups.push(videoLayers.subscribe(() => this.updateVideos()));
    this.subscribeToEvents();
    this.enqueueOperation(() => this.audioLink.sendOffer('conference:join'));
    this.setLocalTracks(localTracks);
  }

  /** A change to it also notifies the subscribers of `remoteMedia`. */
  get isConnected(): boolean {
    return !this.isClosed && this.audioLink.isConnected;
  }

  setLocalTracks(localTracks: LocalTracks): void {
    this.localTracks = localTracks;
    this.enqueueOperation(() => this.audioSender.replaceTrack(this.localTracks.audioTrack));
    this.updateVideos();
  }

  updateCall(call: Call): void {
    this.call = call;
    this.updateVideos();
    this.publishRemoteMedia();
  }

  /** The mixer reports only who speaks. It reports no end for someone who mutes in mid-sentence. */
  async readAudioLevels(): Promise<ReadonlyMap<string, number>> {
    const speakers = this.speakingGenerations.flatMap((speakingGeneration) =>
      this.call.participants.filter(
        ({ generation, media }) => generation === speakingGeneration && media.isMicrophoneOn,
      ),
    );
    return new Map(speakers.map(({ id }) => [id, 1]));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.publishRemoteMedia();
    this.cleanups.forEach((cleanUp) => cleanUp());
    this.subscriber.close();
    this.publisher.close();
    this.audioLink.close();
  }

  private subscribeToEvents(): void {
    this.subscribeToEvent('conference:offer', ({ sdp, videos }) =>
      this.enqueueOperation(() => this.subscriber.acceptOffer(sdp, videos), 'subscriber'),
    );
    this.subscribeToEvent('conference:audio-changed', ({ connectedGenerations, speakingGenerations }) => {
      this.speakingGenerations = speakingGenerations;
      if (isEqual(connectedGenerations, this.connectedGenerations)) return;
      this.connectedGenerations = connectedGenerations;
      this.publishRemoteMedia();
    });
    this.subscribeToEvent('conference:interrupted', ({ generation, linkName }) =>
      this.handleFailure(new Error(`the conference server ended generation ${generation}`), linkName),
    );
  }

  private subscribeToEvent<Event extends ConferenceEvent>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): void {
    const { realtime, generation } = this.options;
    this.cleanups.push(
      realtime.subscribe(event, (payload) => {
        if (payload.callId === this.call.id && payload.generation === generation) listener(payload);
      }),
    );
  }

  /** This device sends video only once the call lists it among those who do, which the server limits. */
  private updateVideos(): void {
    this.enqueueOperation(() => {
      const { videoTrack, isScreen } = this.localTracks;
      const isVideoGranted = this.call.participants.some(
        ({ generation, media }) => generation === this.options.generation && media.videoSource !== 'none',
      );
      return Promise.all([
        this.publisher
          .setTrack(isVideoGranted ? videoTrack : null, isScreen)
          .catch((error: unknown) => this.handleFailure(error, 'publisher')),
        this.subscriber
          .selectVideos(this.options.canReceiveVideo ? this.getSelectedVideos() : [])
          .catch((error: unknown) => this.handleFailure(error, 'subscriber')),
      ]);
    });
  }

  private getSelectedVideos(): SelectedVideo[] {
    const layers = this.options.videoLayers.getState();
    return this.call.participants.flatMap(({ id, generation, media }) =>
      generation === null || generation === this.options.generation || media.videoSource === 'none'
        ? []
        : { generation, layer: layers[id] ?? 'paused' },
    );
  }

  private playAudio(track: Track): void {
    const { callMedia } = this.options;
    const { stream, release } = callMedia.wrapRemoteTrack(track);
    if (callMedia.audio.playStream) this.cleanups.push(callMedia.audio.playStream(stream));
    this.cleanups.push(release);
  }

  private publishRemoteMedia(): void {
    const remoteMedia = new Map<string, RemoteMedia>();
    for (const { id, generation } of this.isConnected ? this.call.participants : []) {
      if (generation === null || generation === this.options.generation) continue;
      remoteMedia.set(id, {
        isConnected: this.connectedGenerations.includes(generation),
        videoStream: this.subscriber.findStream(generation),
      });
    }
    this.remoteMedia.setState(remoteMedia, true);
  }

  private enqueueOperation(operation: () => Promise<unknown>, linkName?: ConferenceLinkName): void {
    this.operations
      .enqueue(async () => {
        if (!this.isClosed) await operation();
      })
      .catch((error: unknown) => this.handleFailure(error, linkName));
  }

  private handleFailure(error: unknown, linkName?: ConferenceLinkName): void {
    if (this.isClosed) return;
    this.close();
    this.options.onFailed(error, linkName);
  }
}
