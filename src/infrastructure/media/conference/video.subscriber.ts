import { isEqual } from 'es-toolkit/predicate';

import type { OfferedVideo, SelectedVideo } from '@/infrastructure/api/api.generated';

import type { CallMedia } from '../media.types';
import type { Stream } from '../webrtc.types';
import { ConferenceLink } from './conference.link';
import type { ConferenceContext } from './conference.types';

/** Receives every selected video on one connection. The server offers, and reuses a track for a later video. */
export class VideoSubscriber {
  private readonly tracksByMid = new Map<string, ReturnType<CallMedia['wrapRemoteTrack']>>();
  private link: ConferenceLink | null = null;
  private selectedVideos: SelectedVideo[] = [];
  private offeredVideos: OfferedVideo[] = [];

  constructor(
    private readonly context: ConferenceContext,
    private readonly onChange: () => void,
  ) {}

  findStream(generation: number): Stream | null {
    const video = this.offeredVideos.find((offeredVideo) => offeredVideo.generation === generation);
    return (video && this.tracksByMid.get(video.mid)?.stream) ?? null;
  }

  async selectVideos(videos: SelectedVideo[]): Promise<void> {
    if (isEqual(videos, this.selectedVideos)) return;
    this.selectedVideos = videos;
    await this.context.realtime.emit('conference:select-videos', { ...this.context.reference, videos });
  }

  async acceptOffer(sdp: string, videos: OfferedVideo[]): Promise<void> {
    // The tiles change first, so that a reused track never shows one person under another's name.
    this.offeredVideos = videos;
    this.onChange();
    this.link ??= this.createLink();
    await this.link.answerOffer(sdp);
  }

  close(): void {
    this.tracksByMid.forEach(({ release }) => release());
    this.link?.close();
  }

  private createLink(): ConferenceLink {
    const link = new ConferenceLink(this.context, 'subscriber');
    link.connection.addEventListener('track', ({ track, transceiver: { mid } }) => {
      if (track === null || mid === null || this.tracksByMid.has(mid)) return;
      this.tracksByMid.set(mid, this.context.callMedia.wrapRemoteTrack(track));
      this.onChange();
    });
    return link;
  }
}
