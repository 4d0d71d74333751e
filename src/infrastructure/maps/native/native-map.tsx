import { isEqual } from 'es-toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PlatformMap, { Marker, UrlTile } from 'react-native-maps';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import { MapPin } from '../map-pin';
import type { MapCanvasProps, Size, TileSource } from '../maps.types';
import { PIN_HEIGHT_PX } from '../pin.constants';
import { getTileDirectory } from '../tile.cache';
import { MapBackground } from './map-background';
import { toArea, toCoordinates, toLatLng, toRegion } from './map-region';

const TILE_IMAGE_SIZE_PX = 512;

/** Apple's or Google's map view, with the organisation's tiles in place of the vendor's. */
export function NativeMap({
  area,
  onAreaChange,
  pin,
  onPinChange,
  tileSource,
  labels,
}: MapCanvasProps & { tileSource: TileSource }): ReactElement {
  const mapRef = useRef<PlatformMap>(null);
  const shownAreaRef = useRef(area);
  const [size, setSize] = useState<Size | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const isAndroid = Platform.OS === 'android';
  // On Android, inserting a child overwrites the one at its index, so children must only be appended. They
  // mount in zIndex order; the background is last, and this key replaces all of its polygons together.
  const backgroundKey = isAndroid ? JSON.stringify([area, size, tileSource.version]) : undefined;
  // Android's tile provider throws a NullPointerException for a tile below minimumZ.
  const serverMinZoom = isAndroid ? undefined : tileSource.minZoom;
  const tileLayerProps = {
    urlTemplate: tileSource.urlTemplate,
    maximumNativeZ: tileSource.maxZoom,
    tileSize: TILE_IMAGE_SIZE_PX,
  };

  useEffect(() => {
    if (size === null || !isMapReady || isEqual(area, shownAreaRef.current)) return;
    shownAreaRef.current = area;
    mapRef.current?.animateToRegion(toRegion(area, size), MOTION_DURATION_MS);
  }, [area, size, isMapReady]);

  return (
    <View className="flex-1" aria-label={labels.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size !== null && (
        <PlatformMap
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          mapType={isAndroid ? 'none' : 'standard'}
          userInterfaceStyle="light"
          initialRegion={toRegion(area, size)}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsMapReady(true)}
          onRegionChangeComplete={(region) => {
            shownAreaRef.current = toArea(region, size);
            onAreaChange(shownAreaRef.current);
          }}
          onPress={(event) => onPinChange?.(toCoordinates(event.nativeEvent.coordinate))}
        >
          {/* The stored tiles. This layer has no minimumZ, so that it replaces Apple's map at every zoom. */}
          <UrlTile
            {...tileLayerProps}
            offlineMode
            tileCachePath={getTileDirectory(tileSource).uri}
            shouldReplaceMapContent
            zIndex={-2}
          />
          {/* The server's tiles. Without tileCachePath, they are not added to the stored tiles. */}
          <UrlTile {...tileLayerProps} minimumZ={serverMinZoom} zIndex={-1} />
          <Marker
            accessibilityLabel={labels.pin}
            coordinate={toLatLng(pin)}
            centerOffset={{ x: 0, y: -PIN_HEIGHT_PX / 2 }}
            draggable={onPinChange !== undefined}
            onDragEnd={(event) => onPinChange?.(toCoordinates(event.nativeEvent.coordinate))}
          >
            <MapPin />
          </Marker>
          <MapBackground key={backgroundKey} area={area} size={size} tileSource={tileSource} />
        </PlatformMap>
      )}
    </View>
  );
}
