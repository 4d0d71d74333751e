export interface VideoEncoding {
  maxBitrate: number;
  scaleResolutionDownBy: number;
}

const UPLINK_BITS_PER_SECOND = 1_800_000;

/** A mesh encodes the video once for each peer, so the peers share the uplink and the processor. */
export function getVideoEncoding(peerCount: number, isScreen: boolean): VideoEncoding {
  const shareCount = Math.max(1, peerCount);
  return {
    maxBitrate: Math.round(UPLINK_BITS_PER_SECOND / shareCount),
    // Text stays legible only at full resolution, so a screen gives up frame rate instead.
    scaleResolutionDownBy: isScreen ? 1 : Math.ceil(Math.sqrt(shareCount)),
  };
}
