import type { ConferenceLinkName } from '@/infrastructure/api/api.generated';

import type { LocalMedia } from './local-media';

const MAX_FAILURE_COUNT = 2;

/** Disables a conference's video link after consecutive failures, each of which also interrupts the audio. */
export class VideoFallback {
  private readonly failureCounts: Record<ConferenceLinkName, number> = {
    audio: 0,
    publisher: 0,
    subscriber: 0,
  };

  constructor(private readonly localMedia: LocalMedia) {}

  get canReceiveVideo(): boolean {
    return this.failureCounts.subscriber < MAX_FAILURE_COUNT;
  }

  recordFailure(linkName: ConferenceLinkName): void {
    this.failureCounts[linkName] += 1;
    if (this.failureCounts[linkName] < MAX_FAILURE_COUNT) return;
    if (linkName === 'publisher') this.localMedia.closeVideo('videoNotSent');
    if (linkName === 'subscriber') this.localMedia.showNotice('videoNotReceived');
  }

  resetFailureCount(linkName: ConferenceLinkName): void {
    this.failureCounts[linkName] = 0;
  }
}
