import type { VideoLayer } from '@/infrastructure/api/api.generated';

import { VIDEO_ASPECT_RATIO } from '../media.constants';

/** 720, 360 and 180 lines from a 720p camera. Janus expects the highest first. */
export const SIMULCAST_ENCODINGS = [
  { rid: 'h', active: true, scaleResolutionDownBy: 1, maxBitrate: 1_200_000 },
  { rid: 'm', active: true, scaleResolutionDownBy: 2, maxBitrate: 400_000 },
  { rid: 'l', active: true, scaleResolutionDownBy: 4, maxBitrate: 120_000 },
];

const MAX_LOW_LAYER_HEIGHT_PX = 200;
const MAX_MEDIUM_LAYER_HEIGHT_PX = 400;

/** Returns the lowest layer that covers a tile of this size. */
export function getVideoLayer(width: number, height: number): VideoLayer {
  const videoHeight = Math.max(height, width / VIDEO_ASPECT_RATIO);
  if (videoHeight <= MAX_LOW_LAYER_HEIGHT_PX) return 'low';
  return videoHeight <= MAX_MEDIUM_LAYER_HEIGHT_PX ? 'medium' : 'high';
}
