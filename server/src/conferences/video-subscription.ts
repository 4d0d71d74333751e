import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { ignoreJanusError } from '../janus/janus-error.js';
import type { JanusHandle } from '../janus/janus-handle.js';
import type { PluginRequest } from '../janus/janus.schemas.js';
import type { OfferedVideo, SelectedVideo, VideoLayer, VideoOffer } from './conferences.schemas.js';
import { subscriptionSchema, type SubscriberEvent, type VideoRoomEvent } from './plugin-events.schemas.js';

const NO_SUCH_FEED_ERROR_CODE = 428;
const SUBSTREAM_BY_LAYER: Record<VideoLayer, number> = { paused: 0, low: 0, medium: 1, high: 2 };
/** How long a layer may send no packet before Janus forwards a lower one. The default is 250 ms. */
const LAYER_FALLBACK_MICROSECONDS = 1_000_000;
/** Encoders ignore a request for a key frame within 300 ms of another viewer's, and Janus does not repeat it. */
const KEY_FRAME_RETRY_DELAY_MS = 500;

interface StreamSettings {
  mid: string;
  send: boolean;
  substream: number;
  fallback: number;
}

interface SubscriptionListener {
  onOffer: (offer: VideoOffer) => void;
  /** Receives the errors of operations that no caller awaits. */
  onFailed: (error: unknown) => void;
}

/**
 * Keeps one VideoRoom subscriber equal to the videos that its device has selected and that are granted and
 * published. Janus makes the offers, one at a time.
 */
export class VideoSubscription {
  private readonly enqueueOperation = pLimit(1);
  /** The mid of each publisher's video, by generation. Subscribing by mid excludes audio that bypasses the mixer. */
  private readonly publishedMids = new Map<number, string>();
  /** Keyed by generation. */
  private readonly appliedLayers = new Map<number, VideoLayer>();
  /** The streams for which Janus has not yet reported the requested layer, by mid. */
  private readonly unconfirmedStreams = new Map<string, StreamSettings>();
  private selectedLayers = new Map<number, VideoLayer>();
  private grantedGenerations = new Set<number>();
  /** Null until the handle has joined the room, which takes at least one video. */
  private offeredVideos: OfferedVideo[] | null = null;
  private isAwaitingAnswer = false;
  private retryTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly handle: Pick<JanusHandle, 'sendMessage'>,
    private readonly roomId: string,
    private readonly listener: SubscriptionListener,
  ) {}

  applyRoomEvent({ publishers, unpublished, leaving }: VideoRoomEvent): void {
    for (const { id, streams } of publishers) {
      const video = streams.find(({ type, disabled }) => type === 'video' && !disabled);
      if (video) {
        this.publishedMids.set(id, video.mid);
      }
    }
    const endedGeneration = unpublished ?? leaving;
    if (endedGeneration !== undefined) {
      this.publishedMids.delete(endedGeneration);
    }
    this.scheduleUpdate();
  }

  applySubscriberEvent({ mid, substream }: SubscriberEvent): void {
    if (mid !== undefined && this.unconfirmedStreams.get(mid)?.substream === substream) {
      this.unconfirmedStreams.delete(mid);
    }
  }

  /** Key frames from before the peer connection was established did not reach the device. */
  handleConnected(): void {
    this.appliedLayers.clear();
    this.scheduleUpdate();
  }

  /** Only the videos that the stored call lists are forwarded, whatever a device publishes or selects. */
  setGrantedGenerations(generations: Set<number>): void {
    if (!isDeepStrictEqual(generations, this.grantedGenerations)) {
      this.grantedGenerations = generations;
      this.scheduleUpdate();
    }
  }

  selectVideos(videos: SelectedVideo[]): Promise<void> {
    this.selectedLayers = new Map(videos.map(({ generation, layer }) => [generation, layer]));
    return this.enqueueOperation(() => this.updateSubscription());
  }

  /** Ignores an answer that follows no offer. */
  acceptAnswer(sdp: string): Promise<void> {
    return this.enqueueOperation(async () => {
      if (this.isAwaitingAnswer) {
        await this.handle.sendMessage({ request: 'start' }, { type: 'answer', sdp });
        this.isAwaitingAnswer = false;
        await this.updateSubscription();
      }
    });
  }

  private scheduleUpdate(): void {
    this.enqueueOperation(() => this.updateSubscription()).catch(this.listener.onFailed);
  }

  private async updateSubscription(): Promise<void> {
    if (this.isAwaitingAnswer) {
      return;
    }
    const request = this.createChangeRequest();
    await (request ? this.requestOffer(request) : this.applyLayers());
  }

  private shouldForwardVideo(generation: number): boolean {
    return (
      this.selectedLayers.has(generation) &&
      this.grantedGenerations.has(generation) &&
      this.publishedMids.has(generation)
    );
  }

  private createChangeRequest(): PluginRequest | null {
    const offeredVideos = this.offeredVideos ?? [];
    const subscribe = [...this.publishedMids]
      .filter(([generation]) => this.shouldForwardVideo(generation))
      .filter(([generation]) => !offeredVideos.some((video) => video.generation === generation))
      .map(([generation, mid]) => ({ feed: String(generation), mid }));
    const unsubscribe = offeredVideos
      .filter(({ generation }) => !this.shouldForwardVideo(generation))
      .map(({ mid }) => ({ sub_mid: mid }));

    if (subscribe.length === 0 && unsubscribe.length === 0) {
      return null;
    }
    if (this.offeredVideos === null) {
      return {
        request: 'join',
        ptype: 'subscriber',
        room: this.roomId,
        autoupdate: false,
        streams: subscribe,
      };
    }
    // Janus rejects an empty list.
    return {
      request: 'update',
      ...(subscribe.length > 0 && { subscribe }),
      ...(unsubscribe.length > 0 && { unsubscribe }),
    };
  }

  /** Janus makes no offer when a publisher has just left. The event that reports it causes another attempt. */
  private async requestOffer(request: PluginRequest): Promise<void> {
    const reply = await ignoreJanusError(NO_SUCH_FEED_ERROR_CODE, this.handle.sendMessage(request));
    if (!reply?.jsep) {
      return;
    }
    const videos = subscriptionSchema
      .parse(reply.data)
      .streams.flatMap(({ mid, feed_id: generation }) =>
        generation === undefined ? [] : { mid, generation },
      );
    for (const generation of this.appliedLayers.keys()) {
      if (!videos.some((video) => video.generation === generation)) {
        this.appliedLayers.delete(generation);
      }
    }
    this.offeredVideos = videos;
    this.isAwaitingAnswer = true;
    this.listener.onOffer({ sdp: reply.jsep.sdp, videos });
  }

  private async applyLayers(): Promise<void> {
    const streams: StreamSettings[] = [];
    for (const { generation, mid } of this.offeredVideos ?? []) {
      const layer = this.selectedLayers.get(generation) ?? 'paused';
      if (layer !== this.appliedLayers.get(generation)) {
        const stream = {
          mid,
          send: layer !== 'paused',
          substream: SUBSTREAM_BY_LAYER[layer],
          fallback: LAYER_FALLBACK_MICROSECONDS,
        };
        this.appliedLayers.set(generation, layer);
        this.unconfirmedStreams.set(mid, stream);
        streams.push(stream);
      }
    }
    if (streams.length > 0) {
      await this.configureStreams(streams);
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => {
        this.enqueueOperation(() => this.retryUnconfirmedStreams()).catch(this.listener.onFailed);
      }, KEY_FRAME_RETRY_DELAY_MS).unref();
    }
  }

  /** Once only, because a small camera lacks the lowest layer, which Janus then never reports. */
  private async retryUnconfirmedStreams(): Promise<void> {
    const streams = [...this.unconfirmedStreams.values()].filter(({ send }) => send);
    this.unconfirmedStreams.clear();
    if (streams.length > 0) {
      await this.configureStreams(streams);
    }
  }

  /** `send: true` makes Janus request a key frame, without which a video neither starts nor changes its layer. */
  private async configureStreams(streams: StreamSettings[]): Promise<void> {
    await this.handle.sendMessage({ request: 'configure', streams });
  }
}
