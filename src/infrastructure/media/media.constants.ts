export const CAMERA_CONSTRAINTS = { width: 1280, height: 720, frameRate: 24 };
export const VIDEO_ASPECT_RATIO = CAMERA_CONSTRAINTS.width / CAMERA_CONSTRAINTS.height;

/** Vibration and pause, twice, in step with one 3-second cycle of the ringtone. */
const VIBRATION_CYCLE_MS = [500, 250, 500, 1750];
const RING_CYCLE_COUNT = 15;

/** Lasts as long as a call rings. It starts with a vibration. */
export const RING_VIBRATION_PATTERN_MS = Array.from(
  { length: RING_CYCLE_COUNT },
  () => VIBRATION_CYCLE_MS,
).flat();
