import {
  canvas,
  type Coords,
  divIcon,
  type DoneCallback,
  GridLayer,
  type Layer,
  layerGroup,
  polygon,
  rectangle,
} from 'leaflet';

import { mapColors } from '@/theme/tokens';

import { MAX_LATITUDE } from '../map-geometry';
import type { Tile, TileSource } from '../maps.types';
import { PIN_DOT_PATH, PIN_HEIGHT_PX, PIN_PATH, PIN_WIDTH_PX } from '../pin.constants';
import type { WorldOutline } from '../world-outline';

const GRID_CELL_SIZE_PX = 64;
/** Keeps a rounding error from requesting the tiles next to the bounds. */
const BOUNDS_INSET_DEGREES = 1e-7;
/** Leaflet's stylesheet puts a canvas at 100, so the outline is above the grid and below the streets. */
const STREET_LAYER_Z_INDEX = 101;

export const WORLD_BOUNDS: [number, number][] = [
  [-MAX_LATITUDE, -200],
  [MAX_LATITUDE, 200],
];

/** The icon is square, so that a thumb can drag it. */
export const pinIcon = divIcon({
  className: '',
  iconSize: [PIN_HEIGHT_PX, PIN_HEIGHT_PX],
  iconAnchor: [PIN_HEIGHT_PX / 2, PIN_HEIGHT_PX],
  html: `<svg width="100%" height="100%" viewBox="0 0 ${PIN_WIDTH_PX} ${PIN_HEIGHT_PX}" aria-hidden="true">
    <path d="${PIN_PATH}" fill="${mapColors.pin}" stroke="${mapColors.halo}" stroke-width="1.5" />
    <path d="${PIN_DOT_PATH}" fill="${mapColors.halo}" />
  </svg>`,
});

/** Shows the map's movement where there are no streets. */
export class BackgroundGrid extends GridLayer {
  constructor() {
    super({ tileSize: GRID_CELL_SIZE_PX });
  }

  protected override createTile(): HTMLElement {
    const cell = document.createElement('div');
    cell.style.boxShadow = `inset 1px 1px ${mapColors.grid}`;
    return cell;
  }
}

/** Leaflet's TileLayer needs each URL synchronously, which a phone's stored tiles cannot provide. */
export class StreetLayer extends GridLayer {
  constructor(
    { bounds, minZoom, maxZoom }: TileSource,
    private readonly loadTileUri: (tile: Tile) => Promise<string>,
  ) {
    super({
      bounds: [
        [bounds.south + BOUNDS_INSET_DEGREES, bounds.west + BOUNDS_INSET_DEGREES],
        [bounds.north - BOUNDS_INSET_DEGREES, bounds.east - BOUNDS_INSET_DEGREES],
      ],
      minZoom,
      maxNativeZoom: maxZoom,
      updateWhenIdle: false,
      zIndex: STREET_LAYER_Z_INDEX,
    });
  }

  protected override createTile({ z, x, y }: Coords, onLoaded: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    image.onload = () => onLoaded(undefined, image);
    image.onerror = () => onLoaded(new Error('The tile image failed to load'), image);
    this.loadTileUri({ z, x, y }).then((uri) => image.setAttribute('src', uri), onLoaded);
    return image;
  }
}

export function createOutlineLayer({ shapes }: WorldOutline): Layer {
  const renderer = canvas({ pane: 'tilePane', padding: 0.5 });
  const style = { renderer, interactive: false, fillOpacity: 1 };
  const sea = rectangle(
    [
      [-90, -720],
      [90, 720],
    ],
    { ...style, stroke: false, fillColor: mapColors.water },
  );
  const countries = shapes.map(({ points }) =>
    polygon(points, { ...style, color: mapColors.border, weight: 0.75, fillColor: mapColors.land }),
  );
  return layerGroup([sea, ...countries]);
}
