import 'leaflet/dist/leaflet.css';

import { isEqual } from 'es-toolkit';
import { type LatLng, type Map, map as createMap, marker } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { mapColors } from '@/theme/tokens';

import { MAX_ZOOM, MIN_ZOOM, OUTLINE_MAX_ZOOM } from '../map-geometry';
import type { Coordinates, MapArea, MapCanvasProps, Tile, TileSource } from '../maps.types';
import type { WorldOutline } from '../world-outline';
import { BackgroundGrid, createOutlineLayer, pinIcon, StreetLayer, WORLD_BOUNDS } from './leaflet-layers.web';

export interface LeafletMapProps extends MapCanvasProps {
  outline: WorldOutline | undefined;
  loadTileUri: (tileSource: TileSource, tile: Tile) => Promise<string>;
}

function toCoordinates(position: LatLng): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

export function LeafletMap({
  area,
  onAreaChange,
  pin,
  onPinChange,
  tileSource,
  labels,
  outline,
  loadTileUri,
}: LeafletMapProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);
  const shownAreaRef = useRef<MapArea>(null);
  const outlineLayer = useMemo(() => outline && createOutlineLayer(outline), [outline]);
  const isOutlineVisible = area.zoom <= OUTLINE_MAX_ZOOM;
  const isPinMovable = onPinChange !== undefined;

  const reportArea = useEffectEvent((map: Map) => {
    shownAreaRef.current = { ...toCoordinates(map.getCenter()), zoom: map.getZoom() };
    onAreaChange(shownAreaRef.current);
  });
  const reportPin = useEffectEvent((position: LatLng) => onPinChange?.(toCoordinates(position)));
  const createStreetLayer = useEffectEvent(
    () => tileSource && new StreetLayer(tileSource, (tile) => loadTileUri(tileSource, tile)),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) return undefined;
    const map = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: !window.matchMedia('(prefers-reduced-motion: reduce)').matches,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: WORLD_BOUNDS,
      layers: [new BackgroundGrid()],
    });
    map.on('moveend', () => reportArea(map)).on('click', ({ latlng }) => reportPin(latlng));
    const resizeObserver = new ResizeObserver(() => map.invalidateSize());
    resizeObserver.observe(container);
    mapRef.current = map;
    shownAreaRef.current = null;
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    // An area that this map reported can return after the user has moved on.
    if (isEqual(area, shownAreaRef.current)) return;
    const isZoomOnly = area.lat === shownAreaRef.current?.lat && area.lng === shownAreaRef.current.lng;
    shownAreaRef.current = area;
    mapRef.current?.setView(area, area.zoom, { animate: isZoomOnly });
  }, [area]);

  useEffect(() => {
    const map = mapRef.current;
    const layer = createStreetLayer();
    if (map === null || layer === null) return undefined;
    layer.addTo(map);
    return () => void layer.remove();
  }, [tileSource?.urlTemplate]);

  useEffect(() => {
    const map = mapRef.current;
    if (map === null || outlineLayer === undefined || !isOutlineVisible) return undefined;
    outlineLayer.addTo(map);
    return () => void outlineLayer.remove();
  }, [outlineLayer, isOutlineVisible]);

  useEffect(() => {
    const map = mapRef.current;
    if (map === null) return undefined;
    const pinMarker = marker([pin.lat, pin.lng], {
      icon: pinIcon,
      title: labels.pin,
      interactive: isPinMovable,
      draggable: isPinMovable,
      autoPan: true,
      keyboard: false,
    });
    pinMarker.on('dragend', () => reportPin(pinMarker.getLatLng())).addTo(map);
    return () => void pinMarker.remove();
  }, [pin.lat, pin.lng, isPinMovable, labels.pin]);

  return (
    <div
      ref={containerRef}
      role="application"
      aria-label={labels.map}
      dir="ltr"
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: mapColors.land }}
    />
  );
}
