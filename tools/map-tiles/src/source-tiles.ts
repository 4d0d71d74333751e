import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

export interface Point {
  x: number;
  y: number;
}

export interface Feature {
  layer: string;
  properties: Record<string, string | number | boolean>;
  /** The rings of a polygon, the parts of a line, or one point. */
  paths: Point[][];
}

export interface SourceTile extends Point {
  zoom: number;
  /** Coordinates are fractional tile indices at `zoom`. */
  features: Feature[];
}

function readSourceTile(directory: string, fileName: string): SourceTile {
  const [zoom, x, y] = fileName.split(/[-.]/).map(Number);
  const { layers } = new VectorTile(new PbfReader(readFileSync(join(directory, fileName))));
  const features = Object.values(layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, index) => layer.feature(index)).map((feature) => ({
      layer: layer.name,
      properties: feature.properties,
      paths: feature
        .loadGeometry()
        .map((path) =>
          path.map((point) => ({ x: x + point.x / layer.extent, y: y + point.y / layer.extent })),
        ),
    })),
  );
  return { zoom, x, y, features };
}

/** Reads the vector tiles in `directory`, which share one zoom level and are named `{z}-{x}-{y}.mvt`. */
export function readSourceTiles(directory: string): SourceTile[] {
  return readdirSync(directory).map((fileName) => readSourceTile(directory, fileName));
}

export function projectFeatures(features: Feature[], projectPoint: (point: Point) => Point): Feature[] {
  return features.map((feature) => ({
    ...feature,
    paths: feature.paths.map((path) => path.map(projectPoint)),
  }));
}
