import type { SKRSContext2D } from '@napi-rs/canvas';

import { COLORS, getRoadWidthPx, LAND_USE_COLORS, ROAD_STYLES } from './map-style';
import type { Feature } from './source-tiles';

const BUILDING_MIN_ZOOM = 16;
const MIN_CASED_ROAD_WIDTH_PX = 3;

function tracePaths(context: SKRSContext2D, { paths }: Feature): void {
  context.beginPath();
  for (const [start, ...points] of paths) {
    context.moveTo(start.x, start.y);
    for (const { x, y } of points) context.lineTo(x, y);
  }
}

function getFillColor({ layer, properties }: Feature, zoom: number): string | undefined {
  if (layer === 'landuse') return LAND_USE_COLORS[String(properties.class)];
  if (layer === 'water') return COLORS.water;
  return layer === 'building' && zoom >= BUILDING_MIN_ZOOM ? COLORS.building : undefined;
}

function isSurfaceRoad({ layer, properties }: Feature): boolean {
  const isPavement = properties.type === 'sidewalk' || properties.type === 'crossing';
  return layer === 'road' && properties.structure !== 'tunnel' && !isPavement;
}

function strokeRoad(context: SKRSContext2D, road: Feature, color: string, widthPx: number): void {
  tracePaths(context, road);
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.stroke();
}

export function drawShapes(context: SKRSContext2D, features: Feature[], zoom: number): void {
  for (const feature of features) {
    const color = getFillColor(feature, zoom);
    if (color === undefined) continue;
    tracePaths(context, feature);
    context.fillStyle = color;
    context.fill();
  }

  const surfaceRoads = features.filter(isSurfaceRoad);
  const roads = ROAD_STYLES.filter((style) => zoom >= style.minZoom).flatMap((style) =>
    surfaceRoads
      .filter((road) => road.properties.class === style.roadClass)
      .map((road) => ({ road, widthPx: getRoadWidthPx(style, zoom) })),
  );
  // Every casing is drawn before any road, so that none crosses a junction.
  for (const { road, widthPx } of roads) {
    if (widthPx >= MIN_CASED_ROAD_WIDTH_PX) strokeRoad(context, road, COLORS.roadCasing, widthPx + 1.2);
  }
  for (const { road, widthPx } of roads) strokeRoad(context, road, COLORS.road, widthPx);
}
