import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { type Canvas, createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

import { drawLabels, type Rectangle } from './draw-labels';
import { drawShapes } from './draw-shapes';
import { findLabelCandidates } from './label-candidates';
import { COLORS } from './map-style';
import { type Point, projectFeatures, readSourceTiles } from './source-tiles';

const PACKAGES_DIRECTORY = resolve(import.meta.dirname, '../node_modules');
const SOURCE_DIRECTORY = join(PACKAGES_DIRECTORY, '@mapbox/mvt-fixtures/real-world/sanfrancisco');
const FONTS_DIRECTORY = join(PACKAGES_DIRECTORY, '@expo-google-fonts/inter');
const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../../server/map-tiles');
const MIN_ZOOM = 11;
const MAX_ZOOM = 17;
const TILE_SIZE_PX = 256;
const PIXEL_RATIO = 2;
const IMAGE_SIZE_PX = TILE_SIZE_PX * PIXEL_RATIO;

const sourceTiles = readSourceTiles(SOURCE_DIRECTORY);
const sourceZoom = sourceTiles[0].zoom;
const sourceArea: Rectangle = {
  min: { x: Math.min(...sourceTiles.map(({ x }) => x)), y: Math.min(...sourceTiles.map(({ y }) => y)) },
  max: {
    x: Math.max(...sourceTiles.map(({ x }) => x + 1)),
    y: Math.max(...sourceTiles.map(({ y }) => y + 1)),
  },
};

function getLongitude(x: number): number {
  return (x / 2 ** sourceZoom) * 360 - 180;
}

function getLatitude(y: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** sourceZoom))) * 180) / Math.PI;
}

/** Returns the indices of the tiles at `zoom` that cover the source area. `max` is exclusive. */
function getTileRange(zoom: number): Rectangle {
  const scale = 2 ** (zoom - sourceZoom);
  return {
    min: { x: Math.floor(sourceArea.min.x * scale), y: Math.floor(sourceArea.min.y * scale) },
    max: { x: Math.ceil(sourceArea.max.x * scale), y: Math.ceil(sourceArea.max.y * scale) },
  };
}

/** Draws a whole zoom level on one canvas, so that labels continue across tile edges. */
function renderZoomLevel(zoom: number, { min, max }: Rectangle): Canvas {
  const scale = 2 ** (zoom - sourceZoom);
  const canvas = createCanvas((max.x - min.x) * IMAGE_SIZE_PX, (max.y - min.y) * IMAGE_SIZE_PX);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  function projectPoint({ x, y }: Point): Point {
    return { x: (x * scale - min.x) * TILE_SIZE_PX, y: (y * scale - min.y) * TILE_SIZE_PX };
  }

  for (const tile of sourceTiles) {
    const { x, y } = projectPoint(tile);
    context.save();
    context.beginPath();
    context.rect(x, y, scale * TILE_SIZE_PX, scale * TILE_SIZE_PX);
    context.fillStyle = COLORS.land;
    context.fill();
    // A vector tile's shapes overlap its neighbours.
    context.clip();
    drawShapes(context, projectFeatures(tile.features, projectPoint), zoom);
    context.restore();
  }

  const features = sourceTiles.flatMap((tile) => projectFeatures(tile.features, projectPoint));
  const area = { min: projectPoint(sourceArea.min), max: projectPoint(sourceArea.max) };
  drawLabels(context, findLabelCandidates(features, zoom), area);
  return canvas;
}

function encodeTile(canvas: Canvas, columnIndex: number, rowIndex: number): Promise<Buffer> {
  const { data, width, height } = canvas
    .getContext('2d')
    .getImageData(columnIndex * IMAGE_SIZE_PX, rowIndex * IMAGE_SIZE_PX, IMAGE_SIZE_PX, IMAGE_SIZE_PX);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ palette: true, quality: 90, dither: 0, compressionLevel: 9 })
    .toBuffer();
}

GlobalFonts.registerFromPath(join(FONTS_DIRECTORY, '500Medium/Inter_500Medium.ttf'), 'Inter Medium');
GlobalFonts.registerFromPath(join(FONTS_DIRECTORY, '600SemiBold/Inter_600SemiBold.ttf'), 'Inter SemiBold');

const contentHash = createHash('sha256');
for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
  const range = getTileRange(zoom);
  const canvas = renderZoomLevel(zoom, range);
  rmSync(join(OUTPUT_DIRECTORY, String(zoom)), { recursive: true, force: true });
  let sizeBytes = 0;
  for (let x = range.min.x; x < range.max.x; x += 1) {
    for (let y = range.min.y; y < range.max.y; y += 1) {
      const image = await encodeTile(canvas, x - range.min.x, y - range.min.y);
      const outputFile = join(OUTPUT_DIRECTORY, `${zoom}/${x}/${y}.png`);
      mkdirSync(dirname(outputFile), { recursive: true });
      writeFileSync(outputFile, image);
      contentHash.update(image);
      sizeBytes += image.length;
    }
  }
  console.log(`Zoom ${zoom}: ${sizeBytes} bytes`);
}

const metadata = {
  version: contentHash.digest('hex').slice(0, 12),
  attribution: '© OpenStreetMap contributors',
  bounds: {
    west: getLongitude(sourceArea.min.x),
    south: getLatitude(sourceArea.max.y),
    east: getLongitude(sourceArea.max.x),
    north: getLatitude(sourceArea.min.y),
  },
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
};
writeFileSync(join(OUTPUT_DIRECTORY, 'tile-set.json'), `${JSON.stringify(metadata, null, 2)}\n`);
