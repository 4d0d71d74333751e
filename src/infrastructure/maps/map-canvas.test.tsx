import { DEVICE_COORDINATES, TILE_SOURCE } from '@test/fake-maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { intersection, sortBy } from 'es-toolkit';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import PlatformMap, { Marker, Polygon, UrlTile } from 'react-native-maps';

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

const AREA_WITHOUT_TILES = { lat: 10, lng: 10, zoom: 16 };

function createMap(props: Partial<MapCanvasProps>) {
  return (
    <MapCanvas
      area={{ ...DEVICE_COORDINATES, zoom: 16 }}
      onAreaChange={jest.fn()}
      pin={DEVICE_COORDINATES}
      tileSource={TILE_SOURCE}
      labels={{ map: 'Map', pin: 'Pin' }}
      {...props}
    />
  );
}

function renderMap(platform: 'ios' | 'android', props: Partial<MapCanvasProps> = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(createMap(props));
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

  it("sets no minimumZ, below which the library's tile provider throws", () => {
    setHasGoogleMapsApiKey(true);

    renderMap('android');

    expect(screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props.minimumZ)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('mounts the polygons after the tile layers and the pin', () => {
    setHasGoogleMapsApiKey(true);

    renderMap('android', { area: AREA_WITHOUT_TILES });

    const features = screen.root.findAll(({ type }) =>
      ['UrlTile', 'Marker', 'Polygon'].includes(String(type)),
    );
    const mountOrder = sortBy(features, [({ props }) => props.zIndex ?? 0]).map(({ type }) => type);
    expect(mountOrder.slice(0, 4)).toEqual([UrlTile, UrlTile, Marker, Polygon]);
  });

  it('replaces every polygon after a pan', () => {
    setHasGoogleMapsApiKey(true);
    renderMap('android', { area: AREA_WITHOUT_TILES });
    const previousPolygons = screen.UNSAFE_getAllByType(Polygon);

    screen.rerender(createMap({ area: { ...AREA_WITHOUT_TILES, lng: 9.995 } }));

    expect(intersection(screen.UNSAFE_getAllByType(Polygon), previousPolygons).length).toBe(0);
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
