export const SAMPLE_RATE_HZ = 48_000;
export const BIT_RATE_BPS = 64_000;
export const SILENCE_DB = -160;
