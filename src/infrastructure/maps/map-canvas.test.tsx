import { DEVICE_COORDINATES, TILE_SOURCE } from '@test/fake-maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import PlatformMap, { Marker, UrlTile } from 'react-native-maps';

import LeafletDomMap from './leaflet/leaflet-map.dom';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps } from './maps.types';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  UrlTile: 'UrlTile',
}));
jest.mock('./leaflet/leaflet-map.dom', () => 'LeafletDomMap');
jest.mock('./use-world-outline.hook', () => ({ useWorldOutline: jest.fn() }));

function renderMap(platform: 'ios' | 'android', props: Partial<MapCanvasProps> = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <MapCanvas
      area={{ ...DEVICE_COORDINATES, zoom: 16 }}
      onAreaChange={jest.fn()}
      pin={DEVICE_COORDINATES}
      tileSource={TILE_SOURCE}
      labels={{ map: 'Map', pin: 'Pin' }}
      {...props}
    />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

function setHasGoogleMapsApiKey(hasGoogleMapsApiKey: boolean) {
  Constants.expoConfig!.extra = { hasGoogleMapsApiKey };
}

describe('on Android', () => {
  it("uses Leaflet without an API key, which Google's map needs", () => {
    setHasGoogleMapsApiKey(false);

    renderMap('android');

    expect(screen.root.type).toBe(LeafletDomMap);
  });

  it("uses Google's map without its tiles when it has an API key", () => {
    setHasGoogleMapsApiKey(true);

    renderMap('android');

    expect(screen.UNSAFE_getByType(PlatformMap).props.mapType).toBe('none');
  });
});

describe('on iOS', () => {
  it("replaces Apple's tiles with the stored ones", () => {
    renderMap('ios');

    expect(screen.UNSAFE_getAllByType(UrlTile)[0]!.props).toMatchObject({
      shouldReplaceMapContent: true,
      tileCachePath: expect.stringContaining('map-tiles/v1'),
    });
  });

  it("uses Leaflet until there is a tile set to replace Apple's", () => {
    renderMap('ios', { tileSource: null });

    expect(screen.root.type).toBe(LeafletDomMap);
  });

  it('reports the coordinates of a dragged pin', () => {
    const onPinChange = jest.fn();
    renderMap('ios', { onPinChange });

    fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 37.76, longitude: -122.45 } },
    });

    expect(onPinChange).toHaveBeenCalledWith({ lat: 37.76, lng: -122.45 });
  });
});
