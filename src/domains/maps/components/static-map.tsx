import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { projectCoordinates, TILE_SIZE_PX } from '@/infrastructure/maps/map-geometry';
import { MapPin } from '@/infrastructure/maps/map-pin';
import type { Coordinates, Size, TileSource } from '@/infrastructure/maps/maps.types';
import { PIN_HEIGHT_PX } from '@/infrastructure/maps/pin.constants';
import {
  findAvailableTiles,
  getAreaAround,
  getTileKey,
  hasStreetMap,
} from '@/infrastructure/maps/tile.rules';
import { mapColors } from '@/theme/tokens';

import { formatCoordinates } from '../coordinates.rules';
import { useTileSource } from '../use-tile-source.hook';
import { MapCaption } from './map-caption';
import { OutlinePicture } from './outline-picture';

interface StaticMapProps {
  pin: Coordinates;
  /** A narrower parent crops both sides. */
  size: Size;
}

/** A picture of the streets around `pin`, or of the world outline where there are none or they fail to load. */
export function StaticMap({ pin, size }: StaticMapProps): ReactElement {
  const tileSource = useTileSource();
  const [failedTileSource, setFailedTileSource] = useState<TileSource | null>(null);

  function renderMap(): ReactElement | null {
    if (tileSource === undefined) return null;
    if (tileSource === null || tileSource === failedTileSource || !hasStreetMap(tileSource, pin)) {
      return (
        <>
          <OutlinePicture {...pin} {...size} />
          <MapCaption text={formatCoordinates(pin)} />
        </>
      );
    }
    return (
      <>
        <StreetTiles
          pin={pin}
          size={size}
          tileSource={tileSource}
          onError={() => setFailedTileSource(tileSource)}
        />
        <MapCaption text={tileSource.attribution} />
      </>
    );
  }

  return (
    <View
      className="pointer-events-none items-center justify-center overflow-hidden"
      style={{ height: size.height, backgroundColor: mapColors.land }}
    >
      {renderMap()}
      <View style={{ marginBottom: PIN_HEIGHT_PX }}>
        <MapPin />
      </View>
    </View>
  );
}

interface StreetTilesProps extends StaticMapProps {
  tileSource: TileSource;
  onError: () => void;
}

function StreetTiles({ pin, size, tileSource, onError }: StreetTilesProps): ReactElement[] {
  const { getTileUri } = useDependencies().maps;
  const area = getAreaAround(tileSource, pin);
  const center = projectCoordinates(area, area.zoom);
  // Each tile is centred and then translated, since a right-to-left layout would mirror `left`.
  return findAvailableTiles(tileSource, area, size).map((tile) => (
    <Image
      key={getTileKey(tile)}
      accessibilityLabel=""
      source={{ uri: getTileUri(tileSource, tile) }}
      cachePolicy="memory"
      onError={onError}
      style={{
        position: 'absolute',
        width: TILE_SIZE_PX,
        height: TILE_SIZE_PX,
        transform: [
          { translateX: Math.round((tile.x + 0.5) * TILE_SIZE_PX - center.x) },
          { translateY: Math.round((tile.y + 0.5) * TILE_SIZE_PX - center.y) },
        ],
      }}
    />
  ));
}
