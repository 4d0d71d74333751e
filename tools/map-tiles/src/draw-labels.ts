import type { SKRSContext2D } from '@napi-rs/canvas';

import { getDistance, type Label } from './label-candidates';
import { COLORS } from './map-style';
import type { Point } from './source-tiles';

const LINE_HEIGHT_PX = 13;
const SAMPLE_STEP_PX = 8;
const MIN_CLEARANCE_PX = 17;
const MIN_REPEAT_DISTANCE_PX = 280;

export interface Rectangle {
  min: Point;
  max: Point;
}

function getLineOffsetPx({ lines }: Label, lineIndex: number): number {
  return (lineIndex - (lines.length - 1) / 2) * LINE_HEIGHT_PX;
}

/** Returns points along each line of `label`, which stand for its shape in collision tests. */
function sampleLabel(label: Label, widthPx: number): Point[] {
  const stepCount = Math.ceil(widthPx / SAMPLE_STEP_PX);
  const offsetsPx = Array.from({ length: stepCount + 1 }, (_, index) => (index / stepCount - 0.5) * widthPx);
  return label.lines.flatMap((_, lineIndex) =>
    offsetsPx.map((offsetPx) => ({
      x: label.x + offsetPx * Math.cos(label.angleRadians),
      y: label.y + offsetPx * Math.sin(label.angleRadians) + getLineOffsetPx(label, lineIndex),
    })),
  );
}

function isInside({ x, y }: Point, { min, max }: Rectangle): boolean {
  return Math.min(x - min.x, y - min.y, max.x - x, max.y - y) > SAMPLE_STEP_PX;
}

function drawLabel(context: SKRSContext2D, label: Label): void {
  context.save();
  context.translate(label.x, label.y);
  context.rotate(label.angleRadians);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = COLORS.halo;
  context.fillStyle = label.color;
  label.lines.forEach((line, index) => context.strokeText(line, 0, getLineOffsetPx(label, index)));
  label.lines.forEach((line, index) => context.fillText(line, 0, getLineOffsetPx(label, index)));
  context.restore();
}

/** Draws each of `candidates`, in order, unless it leaves `area` or is too close to an earlier one. */
export function drawLabels(context: SKRSContext2D, candidates: Label[], area: Rectangle): void {
  const drawnLabels: Label[] = [];
  const occupiedPoints: Point[] = [];

  function isRepetition(label: Label): boolean {
    return drawnLabels.some(
      (other) =>
        getDistance(label, other) < MIN_REPEAT_DISTANCE_PX && other.lines.join() === label.lines.join(),
    );
  }

  function isUnoccupied(point: Point): boolean {
    return (
      isInside(point, area) && occupiedPoints.every((other) => getDistance(point, other) > MIN_CLEARANCE_PX)
    );
  }

  for (const label of candidates) {
    if (isRepetition(label)) continue;
    context.font = `${label.fontSizePx}px "${label.fontFamily}"`;
    const widthPx = Math.max(...label.lines.map((line) => context.measureText(line).width));
    const points = sampleLabel(label, widthPx);
    if (widthPx > label.maxWidthPx || !points.every(isUnoccupied)) continue;
    drawLabel(context, label);
    drawnLabels.push(label);
    occupiedPoints.push(...points);
  }
}
