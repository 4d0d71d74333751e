import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import LeafletDomMap from './leaflet/leaflet-map.dom';
import type { MapCanvasProps, Tile, TileSource } from './maps.types';
import { NativeMap } from './native/native-map';
import { getTileFile } from './tile.cache';
import { getTileUrl } from './tile.rules';

/** A web view cannot read the app's files, so it gets a stored tile as a data URL. */
async function loadTileUri(tileSource: TileSource, tile: Tile): Promise<string> {
  const file = getTileFile(tileSource, tile);
  return file.exists ? `data:image/png;base64,${await file.base64()}` : getTileUrl(tileSource, tile);
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { tileSource } = props;
  // Android's Google map crashes without an API key.
  const hasNativeMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  // Without a tile layer to replace it, iOS would load Apple's map.
  if (hasNativeMap && tileSource !== null) return <NativeMap {...props} tileSource={tileSource} />;
  return <LeafletDomMap {...props} loadTileUri={loadTileUri} dom={{ scrollEnabled: false }} />;
}
