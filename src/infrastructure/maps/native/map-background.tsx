import { differenceBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { type LatLng, Polygon } from 'react-native-maps';

import { mapColors } from '@/theme/tokens';

import { getVisibleBounds, MIN_ZOOM, OUTLINE_MAX_ZOOM, TILE_SIZE_PX, unprojectPoint } from '../map-geometry';
import type { MapArea, Size, Tile, TileSource } from '../maps.types';
import { findAvailableTiles, findTilesInBounds, getTileKey, hasStreetMap } from '../tile.rules';
import { useWorldOutline } from '../use-world-outline.hook';
import type { LandShape } from '../world-outline';
import { toLatLng } from './map-region';

const CORNER_OFFSETS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
] as const;
const WORLD_CELLS = findTilesInBounds({ west: -180, south: -90, east: 180, north: 90 }, MIN_ZOOM);

interface MapBackgroundProps {
  area: MapArea;
  size: Size;
  tileSource: TileSource;
}

function getCorners({ z, x, y }: Tile): LatLng[] {
  return CORNER_OFFSETS.map(([offsetX, offsetY]) =>
    toLatLng(unprojectPoint({ x: (x + offsetX) * TILE_SIZE_PX, y: (y + offsetY) * TILE_SIZE_PX }, z)),
  );
}

function renderCells(cells: Tile[], fillColor: string, strokeColor: string): ReactElement[] {
  return cells.map((cell) => (
    <Polygon
      key={getTileKey(cell)}
      coordinates={getCorners(cell)}
      fillColor={fillColor}
      strokeColor={strokeColor}
    />
  ));
}

const LandPolygon = memo(function LandPolygon({ shape }: { shape: LandShape }): ReactElement {
  return (
    <Polygon
      coordinates={shape.points.map(toLatLng)}
      fillColor={mapColors.land}
      strokeColor={mapColors.border}
      zIndex={1}
    />
  );
});

/**
 * Fills the view where there are no streets: with the world outline, or closer in with a grid. iOS draws the
 * newest overlay on top, so no cell is drawn where a street tile is.
 */
export function MapBackground({ area, size, tileSource }: MapBackgroundProps): ReactElement {
  const cellArea = { ...area, zoom: Math.max(MIN_ZOOM, Math.round(area.zoom)) };
  const showsStreets = hasStreetMap(tileSource, area) && cellArea.zoom >= tileSource.minZoom;
  const showsOutline = cellArea.zoom <= OUTLINE_MAX_ZOOM && !showsStreets;
  const outline = useWorldOutline(showsOutline);
  // The area changes only after a pan, so the background extends beyond the view.
  const paddedSize = { width: 3 * size.width, height: 2 * size.height };

  if (showsOutline) {
    return (
      <>
        {renderCells(WORLD_CELLS, mapColors.water, mapColors.water)}
        {outline?.findVisibleShapes(area, paddedSize).map((shape) => (
          <LandPolygon key={shape.id} shape={shape} />
        ))}
      </>
    );
  }
  const emptyCells = differenceBy(
    findTilesInBounds(getVisibleBounds(cellArea, paddedSize), cellArea.zoom),
    findAvailableTiles(tileSource, cellArea, paddedSize),
    getTileKey,
  );
  return <>{renderCells(emptyCells, mapColors.land, mapColors.grid)}</>;
}
