import type { MicrophoneMeter } from '@/infrastructure/microphone-meter/microphone-meter.types';

export class FakeMicrophoneMeter implements MicrophoneMeter {
  /** Null while the microphone is closed. */
  listener: ((samples: Float32Array) => void) | null = null;

  async startSampling(listener: (samples: Float32Array) => void) {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
