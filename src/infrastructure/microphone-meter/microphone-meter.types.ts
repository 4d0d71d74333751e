import type { Unsubscribe } from '@/infrastructure/observable.types';

/** Reads the microphone without recording it. */
export interface MicrophoneMeter {
  /** Calls `listener` with the latest samples, from -1 to 1, until the returned function closes the microphone. */
  startSampling(listener: (samples: Float32Array) => void): Promise<Unsubscribe>;
}
