import { COLORS, ROAD_STYLES } from './map-style';
import type { Feature, Point } from './source-tiles';

const MAX_BEND_RADIANS = 0.12;
const ROAD_LABEL_STEP_PX = 24;
/** Matches one line of a wrapped name: up to 18 characters that end with a word, or one longer word. */
const LINE_PATTERN = /\S.{0,17}(?=\s|$)|\S+/g;
const PARK_TYPES = ['Park', 'Dog Park', 'Forest', 'Meadow'];
/** A landmark's `scalerank` is 1 for the largest. Rank 4, shops and masts, is left out. */
const LANDMARK_MIN_ZOOM_BY_RANK: Record<string, number> = { 1: 15, 2: 15, 3: 16 };

export interface Label extends Point {
  lines: string[];
  angleRadians: number;
  /** The length of straight road that the label may occupy. */
  maxWidthPx: number;
  fontFamily: 'Inter Medium' | 'Inter SemiBold';
  fontSizePx: number;
  color: string;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function findStraightSegments(path: Point[]): [Point, Point][] {
  const segments: [Point, Point][] = [];
  let start = path[0];
  for (let index = 1; index < path.length; index += 1) {
    const point = path[index];
    const continuesStraight =
      index + 1 < path.length &&
      Math.cos(getAngle(start, point) - getAngle(point, path[index + 1])) > Math.cos(MAX_BEND_RADIANS);
    if (continuesStraight) continue;
    // Ordered from left to right, so that no text is upside down.
    segments.push(start.x <= point.x ? [start, point] : [point, start]);
    start = point;
  }
  return segments;
}

function createRoadLabels({ properties, paths }: Feature, zoom: number): Label[] {
  return paths.flatMap(findStraightSegments).flatMap(([start, end]) => {
    const lengthPx = getDistance(start, end);
    const stepCount = 2 * Math.ceil(lengthPx / ROAD_LABEL_STEP_PX / 2);
    return Array.from({ length: stepCount }, (_, index) => index / stepCount).map((fraction) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
      lines: [String(properties.name)],
      angleRadians: getAngle(start, end),
      maxWidthPx: 2 * lengthPx * Math.min(fraction, 1 - fraction),
      fontFamily: 'Inter Medium',
      fontSizePx: zoom >= 17 ? 11 : 10,
      color: COLORS.roadLabel,
    }));
  });
}

function createPointLabel({ paths }: Feature, text: string, color: string, fontSizePx = 11): Label {
  const lines = text.match(LINE_PATTERN) ?? [];
  return {
    ...paths[0][0],
    lines,
    angleRadians: 0,
    maxWidthPx: Infinity,
    fontFamily: 'Inter SemiBold',
    fontSizePx,
    color,
  };
}

/** Returns every position at which a name could be drawn, the most important first. */
export function findLabelCandidates(features: Feature[], zoom: number): Label[] {
  function findNamedFeatures(layer: string, minZoom: number): Feature[] {
    return zoom < minZoom
      ? []
      : features.filter((feature) => feature.layer === layer && feature.properties.name);
  }

  const districts = findNamedFeatures('place_label', 13).map((district) =>
    createPointLabel(
      district,
      String(district.properties.name).toUpperCase(),
      COLORS.districtLabel,
      zoom >= 15 ? 11 : 9,
    ),
  );
  const stations = findNamedFeatures('rail_station_label', 16).map((station) =>
    createPointLabel(station, String(station.properties.name), COLORS.stationLabel),
  );
  const landmarks = findNamedFeatures('poi_label', 15)
    .filter(({ properties }) => zoom >= LANDMARK_MIN_ZOOM_BY_RANK[String(properties.scalerank)])
    .map((landmark) => {
      const isPark = PARK_TYPES.includes(String(landmark.properties.type));
      return createPointLabel(
        landmark,
        String(landmark.properties.name),
        isPark ? COLORS.parkLabel : COLORS.landmarkLabel,
      );
    });
  const roads = ROAD_STYLES.toReversed().flatMap(({ roadClass, labelMinZoom }) =>
    findNamedFeatures('road_label', labelMinZoom)
      .filter((road) => road.properties.class === roadClass)
      .flatMap((road) => createRoadLabels(road, zoom))
      .sort((first, second) => second.maxWidthPx - first.maxWidthPx),
  );
  return [...districts, ...stations, ...landmarks, ...roads];
}
