import { clamp, mean, range } from 'es-toolkit';

export const MAX_LEVEL = 100;
const NOISE_FLOOR_DB = -55;
const WAVEFORM_LENGTH = 64;
/** A quieter recording is not scaled up to full height, so silence looks silent. */
const MIN_NORMALISED_PEAK = 25;

/** Maps an input level in dBFS to 0 to MAX_LEVEL. The square spreads the range in which speech lies. */
export function convertDecibelsToLevel(levelDb: number): number {
  return Math.round(clamp(1 - levelDb / NOISE_FLOOR_DB, 0, 1) ** 2 * MAX_LEVEL);
}

/** Returns `count` levels: each is the mean of its share of `levels`, which repeat when there are too few. */
export function resampleLevels(levels: number[], count: number): number[] {
  return range(count).map((index) => {
    const startIndex = Math.floor((index * levels.length) / count);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * levels.length) / count));
    return levels.length === 0 ? 0 : mean(levels.slice(startIndex, endIndex));
  });
}

/** Condenses the levels measured during a recording to the waveform that is sent with it. */
export function createWaveform(levels: number[]): number[] {
  const bars = resampleLevels(levels, WAVEFORM_LENGTH);
  const peak = Math.max(MIN_NORMALISED_PEAK, ...bars);
  // Averaging flattens speech, and the square restores its contrast.
  return bars.map((level) => Math.round((level / peak) ** 2 * MAX_LEVEL));
}
