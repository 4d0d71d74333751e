import type { CallKind, CallMediaState } from '@/infrastructure/api/api.generated';
import { VIDEO_ASPECT_RATIO } from '@/infrastructure/media/media.constants';
import type { Stream } from '@/infrastructure/media/webrtc.types';

export const TILE_GAP_PX = 8;

/** A joined participant as the call screen shows them. */
export interface Tile extends CallMediaState {
  participantId: string;
  /** Null for a phone. */
  userId: string | null;
  phoneNumber: string | null;
  isOwn: boolean;
  isConnected: boolean;
  isSpeaking: boolean;
  isMirrored: boolean;
  /** Null while there is no picture to show. */
  videoStream: Stream | null;
}

export interface Size {
  width: number;
  height: number;
}

export type StageLayout = { type: 'pair' | 'grid' | 'roster' } | { type: 'presentation'; presenter: Tile };

export function getStageLayout(kind: CallKind, tiles: Tile[]): StageLayout {
  if (tiles.length <= 2) return { type: 'pair' };
  const presenter = tiles.find((tile) => tile.videoSource === 'screen' && !tile.isOwn);
  if (presenter !== undefined) return { type: 'presentation', presenter };
  const hasVideo = kind === 'video' || tiles.some((tile) => tile.videoSource !== 'none');
  return { type: hasVideo ? 'grid' : 'roster' };
}

/** Returns at most `maxTileCount` tiles in their given order. Those with video are kept first. */
export function selectGridTiles(tiles: Tile[], maxTileCount: number): Tile[] {
  const withVideo = tiles.filter((tile) => tile.videoSource !== 'none');
  const selectedTiles = [...new Set([...withVideo, ...tiles])].slice(0, maxTileCount);
  return tiles.filter((tile) => selectedTiles.includes(tile));
}

/** Returns the tile size of the grid that shows the largest faces within `area`. */
export function getGridTileSize(tileCount: number, area: Size): Size {
  const aspectRatio = area.width > area.height ? VIDEO_ASPECT_RATIO : 1;
  const getFaceSize = ({ width, height }: Size): number => Math.min(width / aspectRatio, height);
  const divideLength = (length: number, count: number): number =>
    Math.floor((length - TILE_GAP_PX * (count - 1)) / count);

  let bestSize = { width: 0, height: 0 };
  for (let columnCount = 1; columnCount <= tileCount; columnCount += 1) {
    const rowCount = Math.ceil(tileCount / columnCount);
    const size = {
      width: divideLength(area.width, columnCount),
      height: divideLength(area.height, rowCount),
    };
    if (getFaceSize(size) > getFaceSize(bestSize)) bestSize = size;
  }
  return bestSize;
}
