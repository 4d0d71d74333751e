import { clamp } from 'es-toolkit';
import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import topology from 'world-atlas/countries-50m.json';

import { getVisibleBounds, getWorldSizePx, intersectBounds, MAX_LATITUDE } from './map-geometry';
import type { Bounds, Coordinates, MapArea, Size } from './maps.types';

const MIN_VISIBLE_SIZE_PX = 3;

/** A country's mainland or one of its islands. */
export interface LandShape {
  id: number;
  points: Coordinates[];
  bounds: Bounds;
}

function getRings(geometry: Geometry): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry.type === 'Polygon' ? geometry.coordinates : [];
}

/** Continues a ring past ±180°, where it would otherwise be drawn back across the whole map. */
function unwrapLongitudes(ring: Position[]): number[] {
  const longitudes: number[] = [];
  for (const [lng = 0] of ring) {
    const previousLng = longitudes.at(-1) ?? lng;
    longitudes.push(lng + 360 * Math.round((previousLng - lng) / 360));
  }
  const centerLng = (Math.min(...longitudes) + Math.max(...longitudes)) / 2;
  return longitudes.map((lng) => lng - 360 * Math.round(centerLng / 360));
}

function createLandShape(ring: Position[], id: number): LandShape {
  const longitudes = unwrapLongitudes(ring);
  const latitudes = ring.map(([, lat = 0]) => clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return {
    id,
    points: longitudes.map((lng, index) => ({ lat: latitudes[index] ?? 0, lng })),
    bounds: {
      west: Math.min(...longitudes),
      south: Math.min(...latitudes),
      east: Math.max(...longitudes),
      north: Math.max(...latitudes),
    },
  };
}

/** Natural Earth's countries at 1:50 million, which are in the public domain. */
export class WorldOutline {
  readonly shapes = feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) => getRings(geometry))
    .map(createLandShape);

  findVisibleShapes(area: MapArea, size: Size): LandShape[] {
    const visibleBounds = getVisibleBounds(area, size);
    const minSpanDegrees = (360 * MIN_VISIBLE_SIZE_PX) / getWorldSizePx(area.zoom);
    return this.shapes.filter(
      ({ bounds }) =>
        Math.max(bounds.east - bounds.west, bounds.north - bounds.south) >= minSpanDegrees &&
        intersectBounds(bounds, visibleBounds) !== null,
    );
  }
}
